import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { buildLinePath, type ChartPoint } from '../../domain/chartGeometry';

export function ChartLine({ points }: { points: ChartPoint[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Path
      d={buildLinePath(points)}
      fill="none"
      stroke={colors.action}
      strokeWidth={2.25}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
