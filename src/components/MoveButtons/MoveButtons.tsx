import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { IconButton } from '../IconButton/IconButton';

export interface MoveButtonsProps {
  index: number;
  itemCount: number;
  onMove(offset: number): void;
}

/** The alternative to dragging. */
export function MoveButtons({
  index,
  itemCount,
  onMove,
}: MoveButtonsProps): ReactNode {
  return (
    <>
      <IconButton
        variant="tinted"
        icon={ArrowUp}
        label="Move up"
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        variant="tinted"
        icon={ArrowDown}
        label="Move down"
        disabled={index === itemCount - 1}
        onPress={() => onMove(1)}
      />
    </>
  );
}
