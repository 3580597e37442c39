import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import type { DayItem } from '../../redux/selectors/day';
import { Button } from '../Button/Button';
import { ButtonRow } from '../ButtonRow/ButtonRow';
import { CopySheet } from '../CopySheet/CopySheet';
import { MoveSheet } from '../MoveSheet/MoveSheet';

interface TransferButtonsProps {
  dayItems: DayItem[];
  /** False when an item is finished or not on today's list. */
  allowsDayMove: boolean;
  /** Fits one narrow row: no icons, and Move is the primary button with the item count. */
  isCompact?: boolean;
  /** Receives the ids of the people whose lists changed. */
  onTransfer(consumerIds: string[]): void;
}

/** Copy and Move, with their sheets. */
export function TransferButtons({
  dayItems,
  allowsDayMove,
  isCompact,
  onTransfer,
}: TransferButtonsProps): ReactNode {
  // The kind of move sheet is fixed when it opens: a later completion must not make a day move permanent.
  const [openSheet, setOpenSheet] = useState<
    'copy' | 'move' | 'permanentMove' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);

  function handleMove(consumerIds: string[]): void {
    closeSheet();
    onTransfer(consumerIds);
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isCompact ? undefined : Copy}
          label={isCompact ? 'Copy' : 'Copy to…'}
          onPress={() => setOpenSheet('copy')}
        />
        <Button
          variant={isCompact ? 'primary' : 'secondary'}
          icon={isCompact ? undefined : ArrowRightLeft}
          label={isCompact ? `Move ${dayItems.length}` : 'Move to…'}
          onPress={() => setOpenSheet(allowsDayMove ? 'move' : 'permanentMove')}
        />
      </ButtonRow>
      {openSheet === 'copy' && (
        <CopySheet
          dayItems={dayItems}
          onCopy={onTransfer}
          onClose={closeSheet}
        />
      )}
      {(openSheet === 'move' || openSheet === 'permanentMove') && (
        <MoveSheet
          dayItems={dayItems}
          fixedScope={openSheet === 'permanentMove' ? 'permanent' : undefined}
          onMove={handleMove}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
