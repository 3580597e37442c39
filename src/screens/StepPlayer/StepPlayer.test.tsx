import { act, screen } from '@testing-library/react-native';
import Video from 'react-native-video';
import { buildListItem, buildTask, START_TIME } from '../../../test/factories';
import { CLIP_DURATION_MS } from '../../../test/fakeAdapters';
import { putServerMedia } from '../../../test/media';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  tapButton,
} from '../../../test/renderApp';
import {
  createPairedServices,
  createTestServer,
} from '../../../test/testPhones';
import { generateId } from '../../domain/ids';

// The real component sends its commands to a native view.
jest.mock('react-native-video', () => () => null);

const VIDEO_REF = `${generateId()}.mp4`;
const STEPS = buildTask('drink-water').steps;
const VIDEO_STEPS = [{ ...STEPS[0], video_ref: VIDEO_REF }];

async function renderTask(taskFields, { isVideoUploaded = true } = {}) {
  const task = buildTask('drink-water', {
    id: generateId(),
    source: 'custom',
    ...taskFields,
  });
  const item = buildListItem({ task_id: task.id });
  const server = createTestServer({ tasks: [task], list_items: [item] });
  if (isVideoUploaded) {
    putServerMedia(server, 'landscape.mp4', 'video', VIDEO_REF);
  }
  return {
    server,
    item,
    ...(await renderApp(await createPairedServices(server))),
  };
}

async function openFirstStep() {
  await tapButton('Steps');
  await advanceTime(CLIP_DURATION_MS);
}

async function finishLastPage() {
  await tapButton('Next');
  await tapButton('Yes');
}

function isVideoPlaying() {
  return !screen.UNSAFE_getByType(Video).props.paused;
}

function emitVideoEvent(handlerName) {
  return act(async () => screen.UNSAFE_getByType(Video).props[handlerName]());
}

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

describe('a video step', () => {
  test('plays only after its speech has ended', async () => {
    await renderTask({ steps: VIDEO_STEPS });
    await pressButton('Steps');
    expect(isVideoPlaying()).toBe(false);

    await advanceTime(CLIP_DURATION_MS);

    expect(isVideoPlaying()).toBe(true);
  });

  test('waits on the same step when the video ends', async () => {
    await renderTask({ steps: VIDEO_STEPS });
    await openFirstStep();

    await emitVideoEvent('onEnd');
    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('pauses in the background', async () => {
    const { adapters } = await renderTask({ steps: VIDEO_STEPS });
    await openFirstStep();

    await act(async () => adapters.appState.emitEvent(false));

    expect(isVideoPlaying()).toBe(false);
  });

  test('pauses when other audio starts', async () => {
    const { audioPlayer } = await renderTask({ steps: VIDEO_STEPS });
    await openFirstStep();

    await act(async () => void audioPlayer.playSound('alert'));

    expect(isVideoPlaying()).toBe(false);
  });

  test('stops its speech when Play is pressed', async () => {
    const { audioPlayer } = await renderTask({ steps: VIDEO_STEPS });
    await tapButton('Steps');

    await pressButton('Play');

    expect(audioPlayer.getPlayingId()).toBeNull();
  });

  test.each([
    ['Replay', 1],
    ['Play', 0],
  ])('counts Pause, then %s, as %i prompts', async (label, prompts) => {
    const { server } = await renderTask({ steps: VIDEO_STEPS });
    await openFirstStep();

    await tapButton('Pause');
    await tapButton(label);
    await finishLastPage();

    expect(server.listLiveRows('completions')).toMatchObject([{ prompts }]);
  });

  test('falls back to speech when the video fails', async () => {
    const { audioPlayer } = await renderTask({ steps: VIDEO_STEPS });
    await openFirstStep();

    await emitVideoEvent('onError');

    expect(
      screen.getByRole('button', { name: 'Say it again' }),
    ).toBeOnTheScreen();
    expect(audioPlayer.getPlayingId()).toContain(STEPS[0].id);
  });

  test('offers speech while the video is not downloaded', async () => {
    await renderTask({ steps: VIDEO_STEPS }, { isVideoUploaded: false });

    await openFirstStep();

    expect(
      screen.getByRole('button', { name: 'Say it again' }),
    ).toBeOnTheScreen();
  });
});

test('"Watch it all" plays the video of a task without steps', async () => {
  await renderTask({ steps: [], video_ref: VIDEO_REF });

  await tapButton('Watch it all');
  await advanceTime(CLIP_DURATION_MS);

  expect(isVideoPlaying()).toBe(true);
});
