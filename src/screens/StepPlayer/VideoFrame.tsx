import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import { useStyles } from './VideoFrame.styles';

const PROGRESS_INTERVAL_MS = 100;

export interface VideoFrameHandle {
  rewindVideo(): void;
}

interface VideoFrameProps {
  ref: Ref<VideoFrameHandle>;
  uri: string;
  isPlaying: boolean;
  onEnd(): void;
  onError(): void;
}

/** Stays transparent until playback advances, so a video that never starts leaves the picture visible. */
export function VideoFrame({
  ref,
  uri,
  isPlaying,
  onEnd,
  onError,
}: VideoFrameProps): ReactNode {
  const styles = useStyles();
  const [durationSeconds, setDurationSeconds] = useState(Infinity);
  const [elapsedSeconds, setElapsedSeconds] = useState<number | null>(null);
  const videoRef = useRef<VideoRef>(null);

  useImperativeHandle(ref, () => ({
    rewindVideo() {
      // A video that has not advanced may not have loaded, and cannot seek then.
      if (elapsedSeconds !== null) {
        videoRef.current?.seek(0);
      }
    },
  }));

  function handleProgress({ currentTime }: { currentTime: number }): void {
    if (currentTime > 0) {
      setElapsedSeconds(currentTime);
    }
  }

  function handleEnd(): void {
    setElapsedSeconds(durationSeconds);
    onEnd();
  }

  return (
    <View
      aria-hidden
      style={[styles.frame, elapsedSeconds === null && styles.hidden]}
    >
      <Video
        ref={videoRef}
        source={{ uri }}
        paused={!isPlaying}
        resizeMode="contain"
        // On iOS, unmounting would otherwise deactivate the audio session and cut the next step's speech.
        disableAudioSessionManagement
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={({ duration }) => setDurationSeconds(duration)}
        onProgress={handleProgress}
        onEnd={handleEnd}
        onError={onError}
        style={styles.video}
      />
      <View style={styles.track}>
        <View
          style={[
            styles.elapsed,
            { width: `${(100 * (elapsedSeconds ?? 0)) / durationSeconds}%` },
          ]}
        />
      </View>
    </View>
  );
}
