import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { calculatePoints } from '../../domain/chartGeometry';
import { ChartLine } from '../ChartLine/ChartLine';

const HEIGHT = 44;
const DOT_RADIUS = 3.5;

/** Percentages over time, without axes. Its parent gives the text equivalent. */
export function Sparkline({
  percents,
  width,
}: {
  percents: (number | null)[];
  width: number;
}): ReactNode {
  const { colors } = useTheme();
  const baseline = HEIGHT - DOT_RADIUS;
  const points = calculatePoints(percents, 100, {
    x: DOT_RADIUS,
    y: DOT_RADIUS,
    width: width - 2 * DOT_RADIUS,
    height: baseline - DOT_RADIUS,
  });
  const lastPoint = points.filter(point => point.value !== null).at(-1);
  if (!lastPoint) {
    return null;
  }
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={baseline}
          y2={baseline}
          stroke={colors.outline}
        />
        <ChartLine points={points} />
        <Circle
          cx={lastPoint.x}
          cy={lastPoint.y}
          r={DOT_RADIUS}
          fill={colors.action}
        />
      </Svg>
    </View>
  );
}
