import {
  type RefObject,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useServices } from '../../context/ServicesContext';
import { useMediaSource } from '../../hooks/useMedia';
import type { Prompt } from '../../hooks/usePromptPlayer';
import { useAppDispatch } from '../../redux/hooks';
import {
  type Playback,
  recordPlayback,
} from '../../redux/slices/progressSlice';
import { combineSubscriptions } from '../../services/subscriptions';
import type { VideoFrameHandle } from './VideoFrame';

type VideoStatus = 'unplayed' | 'playing' | 'paused' | 'ended' | 'failed';

interface PromptVideo {
  /** undefined when there is no video, it is still downloading, or it failed. */
  uri: string | undefined;
  status: VideoStatus;
  playerRef: RefObject<VideoFrameHandle | null>;
  setStatus(status: VideoStatus): void;
  playVideo(): void;
  pauseVideo(): void;
  replayVideo(): void;
}

/** Controls a prompt's video. Any other audio pauses it, and so does leaving the app. */
export function usePromptVideo(
  { occurrence, task, step }: Prompt,
  { mayAutoplay }: { mayAutoplay: boolean },
): PromptVideo {
  const dispatch = useAppDispatch();
  const { adapters, audioPlayer } = useServices();
  const source = useMediaSource((step ?? task).video_ref);
  const playerRef = useRef<VideoFrameHandle>(null);
  const [status, setStatus] = useState<VideoStatus>('unplayed');
  const pauseVideo = useCallback(
    () => setStatus(current => (current === 'playing' ? 'paused' : current)),
    [],
  );

  function startVideo(trigger: Playback['trigger']): void {
    audioPlayer.stopPlayback();
    playerRef.current?.rewindVideo();
    setStatus('playing');
    if (status !== 'playing') {
      dispatch(
        recordPlayback({
          occurrence,
          stepId: step?.id ?? null,
          medium: 'video',
          trigger,
        }),
      );
    }
  }

  function resumeVideo(): void {
    audioPlayer.stopPlayback();
    setStatus('playing');
  }

  // A video that arrives later waits for Play, so that it does not interrupt the person's work.
  const handleAutoplay = useEffectEvent(() => {
    if (source && status === 'unplayed') {
      startVideo('automatic');
    }
  });
  useEffect(() => (mayAutoplay ? handleAutoplay() : undefined), [mayAutoplay]);

  useEffect(
    () =>
      combineSubscriptions([
        audioPlayer.subscribe(pauseVideo),
        adapters.appState.subscribe(pauseVideo),
      ]),
    [adapters, audioPlayer, pauseVideo],
  );

  const replayVideo = (): void => startVideo('requested');
  return {
    uri: status === 'failed' ? undefined : source?.toString(),
    status,
    playerRef,
    setStatus,
    playVideo: status === 'paused' ? resumeVideo : replayVideo,
    pauseVideo,
    replayVideo,
  };
}
