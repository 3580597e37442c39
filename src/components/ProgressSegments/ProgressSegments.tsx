import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './ProgressSegments.styles';

// Above this count the segments join into one bar.
const MAX_SEPARATE_SEGMENTS = 16;

interface ProgressSegmentsProps {
  label: string;
  doneCount: number;
  totalCount: number;
}

export const ProgressSegments = memo(function ProgressSegments({
  label,
  doneCount,
  totalCount,
}: ProgressSegmentsProps): ReactNode {
  const styles = useStyles();
  const isContinuous = totalCount > MAX_SEPARATE_SEGMENTS;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={[styles.bar, isContinuous && styles.track]}
    >
      {isContinuous ? (
        <View
          style={[
            styles.track,
            styles.done,
            { width: `${(doneCount / totalCount) * 100}%` },
          ]}
        />
      ) : (
        Array.from({ length: totalCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              styles.track,
              index < doneCount && styles.done,
            ]}
          />
        ))
      )}
    </View>
  );
});
