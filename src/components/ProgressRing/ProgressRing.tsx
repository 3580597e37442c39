import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText/AppText';
import { useStyles } from './ProgressRing.styles';

interface ProgressRingProps {
  doneCount: number;
  totalCount: number;
  size: number;
}

export function ProgressRing({
  doneCount,
  totalCount,
  size,
}: ProgressRingProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const strokeWidth = size / 10;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
  };
  const circumference = 2 * Math.PI * circle.r;
  const fraction = doneCount / Math.max(totalCount, 1);
  return (
    <View
      accessible
      role="img"
      aria-label={`${doneCount} of ${totalCount} done`}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill={colors.card} stroke={colors.outline} />
          {doneCount > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={colors.progress}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      <AppText variant={size > 64 ? 'label' : 'smallLabel'} maxScale={1}>
        {totalCount < 100
          ? `${doneCount}/${totalCount}`
          : `${Math.floor(fraction * 100)}%`}
      </AppText>
    </View>
  );
}
