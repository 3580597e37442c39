import { screen } from '@testing-library/react-native';
import { AMIR, buildCrewRows, MAYA, TOM } from '../../../test/crewRows';
import { buildDevice } from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  renderCaregiverApp,
} from '../../../test/renderApp';

let server;

async function pairPhone(consumer) {
  server.putRows('devices', [buildDevice({ consumer_id: consumer.id })]);
  await advanceTime(1000);
}

beforeEach(async () => {
  ({ server } = await renderCaregiverApp(
    buildCrewRows({ devices: [buildDevice({ consumer_id: AMIR.id })] }),
  ));
  await pressButton(/^Maya/);
  await pressButton('Pair a phone');
  await pairPhone(MAYA);
});

test('a finished pairing offers the people who have no phone', () => {
  const rows = screen.getAllByRole('button', { name: /No phone yet/ });

  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Rosa/);
  expect(rows[1]).toHaveTextContent(/Tom/);
});

test("the next person's phone is paired without leaving the screen", async () => {
  await pressButton(/^Tom/);

  await pairPhone(TOM);

  expect(screen.getByText("Tom's phone is paired")).toBeOnTheScreen();
});
