import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import type { FigureFormat } from '../../domain/reportFigures';
import { Pill } from '../Pill/Pill';

export function getTrendIcon(change: number): LucideIcon {
  if (change === 0) {
    return ArrowRight;
  }
  return change > 0 ? ArrowUp : ArrowDown;
}

/** A figure's change from the previous week. A regression has the neutral tone. */
export function TrendPill({
  format,
  change,
}: {
  format: FigureFormat;
  change: number | null;
}): ReactNode {
  if (change === null) {
    return null;
  }
  return (
    <Pill
      icon={getTrendIcon(change)}
      label={change === 0 ? 'Steady' : format.formatChange(change)}
      tone={format.isImprovement(change) ? 'success' : 'neutral'}
    />
  );
}
