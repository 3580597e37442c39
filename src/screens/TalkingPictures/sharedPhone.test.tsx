import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AMIR, MAYA } from '../../../test/crewRows';
import { buildListItem } from '../../../test/factories';
import {
  advanceTime,
  renderApp,
  tapButton,
  typeText,
} from '../../../test/renderApp';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { hashPin } from '../../domain/pin';
import { MINUTE_MS } from '../../domain/time';
import { completeAlertSetup } from '../../redux/slices/sessionSlice';
import {
  CAREGIVER_IDLE_TIMEOUT_MS,
  changePhoneUse,
} from '../../redux/thunks/mode';
import { ALERT_SOUND_DURATION_MS } from '../../services/audio/audioPlayer';

const AMIR_PIN = '9876';
let server;
let adapters;

beforeEach(async () => {
  server = createTestServer({
    consumers: [MAYA, { ...AMIR, pin_hash: hashPin(AMIR_PIN) }],
    list_items: [
      buildListItem(),
      buildListItem({
        taskKey: 'take-medicine',
        consumer_id: AMIR.id,
        daily_time: '09:06',
      }),
    ],
  });
  const services = await createSignedInServices(server);
  for (const { id } of [MAYA, AMIR]) {
    services.store.dispatch(
      changePhoneUse({ consumerId: id, usesPhone: true }),
    );
  }
  services.store.dispatch(completeAlertSetup());
  ({ adapters } = await renderApp(services));
  await advanceTime(CAREGIVER_IDLE_TIMEOUT_MS);
});

function removeConsumers(consumers) {
  return act(async () =>
    server.putRows(
      'consumers',
      consumers.map(consumer => ({
        ...consumer,
        deleted_at: new Date().toISOString(),
      })),
    ),
  );
}

test('an idle phone opens Talking Pictures although it was never opened', () => {
  expect(screen.getByLabelText("Maya's list. Switch person")).toBeOnTheScreen();
});

test("removing the person whose list is open opens the other person's", async () => {
  await removeConsumers([MAYA]);

  expect(
    await screen.findByLabelText('Listen: Take medicine'),
  ).toBeOnTheScreen();
});

test('removing everyone does not open caregiver mode', async () => {
  await removeConsumers([MAYA, AMIR]);

  expect(
    await screen.findByText("Your list isn't on this phone any more"),
  ).toBeOnTheScreen();
});

test("the other person's PIN opens caregiver mode", async () => {
  await fireEventAsync(
    screen.getByLabelText('Steplark'),
    'accessibilityAction',
  );

  await typeText('PIN', AMIR_PIN);

  expect(screen.getByText('Today so far')).toBeOnTheScreen();
});

describe("the other person's due item", () => {
  beforeEach(() => advanceTime(MINUTE_MS));

  test('is announced with their name', async () => {
    await advanceTime(ALERT_SOUND_DURATION_MS);

    expect(adapters.speech.speakText).toHaveBeenCalledWith(
      "There's a task for Amir.",
      expect.anything(),
    );
  });

  test('is read after their name in the list of people', async () => {
    await tapButton('For Amir: Take medicine');

    expect(screen.getByLabelText('Amir')).toHaveAccessibilityValue({
      text: "It's time",
    });
  });

  test('is completed on their own list', async () => {
    await tapButton('For Amir: Take medicine');
    await tapButton('Amir');

    await tapButton('Done');

    expect(server.listLiveRows('completions')).toMatchObject([
      { consumer_id: AMIR.id },
    ]);
  });
});
