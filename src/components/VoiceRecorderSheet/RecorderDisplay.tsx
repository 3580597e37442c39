import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_MEDIA_SECONDS } from '../../constants/limits';
import { formatDuration } from '../../domain/formatting';
import { AppText } from '../AppText/AppText';
import { Pill, type PillProps } from '../Pill/Pill';
import { PlaybackButton } from './PlaybackButton';
import { useStyles } from './RecorderDisplay.styles';
import type { RecorderState } from './useVoiceRecorder';

const BAR_COUNT = 30;
const SILENCE_DECIBELS = -50;

function getStatusPill({ status }: RecorderState): PillProps {
  switch (status) {
    case 'recording':
      return { label: 'Recording', icon: Mic, tone: 'danger' };
    case 'recorded':
      return { label: 'Ready', icon: Check, tone: 'success' };
    case 'starting':
      return { label: 'Starting', icon: Mic };
    default:
      return { label: 'Not recording', icon: Mic };
  }
}

function getDisplayedSeconds(state: RecorderState): number {
  if (state.status === 'recorded') {
    return Math.max(Math.round(state.media.durationSeconds ?? 0), 1);
  }
  return state.status === 'recording' ? state.elapsedSeconds : 0;
}

/** The newest level is on the right. */
function LevelMeter({
  decibelHistory,
}: {
  decibelHistory: number[];
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const decibels = decibelHistory.at(index - BAR_COUNT);
        const level =
          1 -
          Math.max(decibels ?? SILENCE_DECIBELS, SILENCE_DECIBELS) /
            SILENCE_DECIBELS;
        return (
          <View
            key={index}
            style={[
              styles.bar,
              decibels !== undefined && styles.activeBar,
              { height: `${Math.min(level, 1) * 100}%` },
            ]}
          />
        );
      })}
    </View>
  );
}

export function RecorderDisplay({
  state,
}: {
  state: RecorderState;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View role="status">
        <Pill {...getStatusPill(state)} />
      </View>
      <View>
        <AppText role="timer" variant="clock" isCentered>
          {formatDuration(getDisplayedSeconds(state))}
        </AppText>
        <AppText variant="caption" color="mutedText" isCentered>
          Up to {MAX_MEDIA_SECONDS.audio} seconds
        </AppText>
      </View>
      <View style={styles.controls}>
        {state.status === 'recorded' ? (
          <PlaybackButton audioRef={state.media.ref} />
        ) : (
          <LevelMeter
            decibelHistory={
              state.status === 'recording' ? state.decibelHistory : []
            }
          />
        )}
      </View>
    </View>
  );
}
