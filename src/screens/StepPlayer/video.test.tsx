import { act, screen } from '@testing-library/react-native';
import Video from 'react-native-video';
import { CLIP_DURATION_MS } from '../../../test/fakeAdapters';
import { advanceTime, pressButton, tapButton } from '../../../test/renderApp';
import {
  finishLastPage,
  openFirstStep,
  renderTask,
  STEPS,
  VIDEO_REF,
} from '../../../test/stepPlayer';

// The real component sends its commands to a native view.
jest.mock('react-native-video', () => () => null);

const VIDEO_STEPS = [{ ...STEPS[0], video_ref: VIDEO_REF }];

function isVideoPlaying() {
  return !screen.UNSAFE_getByType(Video).props.paused;
}

function emitVideoEvent(handlerName) {
  return act(async () => screen.UNSAFE_getByType(Video).props[handlerName]());
}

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
