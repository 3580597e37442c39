import { screen } from '@testing-library/react-native';
import { START_TIME } from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  restartApp,
  tapButton,
} from '../../../test/renderApp';
import {
  finishLastPage,
  openFirstStep,
  renderTask,
  STEPS,
} from '../../../test/stepPlayer';

test('"Say it again" is a prompt of its step', async () => {
  const { server } = await renderTask({ steps: [STEPS[0]] });
  await openFirstStep();

  await tapButton('Say it again');
  await finishLastPage();

  expect(server.listLiveRows('completions')).toMatchObject([
    { prompts: 1, step_prompts: { [STEPS[0].id]: 1 } },
  ]);
});

test('a quick second tap on the last Next does not reach Yes', async () => {
  const { server } = await renderTask({ steps: [STEPS[0]] });
  await openFirstStep();

  await pressButton('Next');
  await pressButton('Yes');

  expect(server.listLiveRows('completions')).toEqual([]);
});

test('the player resumes at the same step after a restart', async () => {
  const { adapters } = await renderTask({ steps: STEPS });
  await openFirstStep();
  await tapButton('Next');

  await restartApp(adapters);
  await tapButton('Steps');

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('removing the item remotely leaves the player open', async () => {
  const { server, item } = await renderTask({ steps: STEPS });
  await openFirstStep();

  server.putRows('list_items', [{ ...item, deleted_at: START_TIME }]);
  await advanceTime(1000);

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('the player keeps the screen awake', async () => {
  const { adapters } = await renderTask({ steps: STEPS });

  await openFirstStep();

  expect(screen.UNSAFE_queryAllByType(adapters.KeepAwake)).toHaveLength(1);
});
