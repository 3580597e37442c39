import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { type ReactNode, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Option } from '../../constants/options';
import {
  formatItemSummary,
  formatQuotedItemSummary,
} from '../../domain/formatting';
import type { Occurrence } from '../../domain/ids';
import type { Consumer } from '../../domain/types';
import { createArrayEquality } from '../../redux/equality';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import type { DayItem } from '../../redux/selectors/day';
import {
  moveOccurrences,
  type MoveScope,
  reassignItems,
} from '../../redux/thunks/moves';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { DismissButton } from '../BottomSheet/DismissButton';
import { Button } from '../Button/Button';
import { ButtonRow } from '../ButtonRow/ButtonRow';
import { ChipGroup } from '../ChipGroup/ChipGroup';
import { showToast } from '../ToastHost/showToast';
import {
  filterMovedItems,
  type MoveTarget,
  selectLaterOccurrences,
  selectMoveTargets,
} from './moveTargets';
import { TargetList } from './TargetList';

const SCOPE_OPTIONS: Option<MoveScope>[] = [
  { value: 'day', label: 'Just today' },
  { value: 'permanent', label: 'From now on' },
];

const areTargetsEqual = createArrayEquality<MoveTarget>(shallowEqual);

interface MoveSheetProps {
  dayItems: DayItem[];
  /** Without it, the caregiver chooses the scope. */
  fixedScope?: MoveScope;
  /** The date of `dayItems`, when it is not today. */
  futureDate?: string;
  /** Further dates on which a day move also moves the items. */
  laterDates?: string[];
  /** Adds a button that closes the sheet without a move. */
  dismissLabel?: string;
  /** Shown above the people. */
  children?: ReactNode;
  /** Receives the ids of the people whose lists changed. The parent decides whether to close the sheet. */
  onMove(consumerIds: string[]): void;
  onClose(): void;
}

function describeReassignment(dayItems: DayItem[]): string {
  return [
    'Moves from now on, with times and alerts.',
    dayItems.some(({ completion }) => completion) &&
      'What is already done today starts tomorrow.',
    dayItems.some(({ item }) => item.choosable) &&
      'A choice shows under Choose until picked.',
  ]
    .filter(Boolean)
    .join(' ');
}

function describeDays(
  occurrences: Occurrence[],
  futureDate: string | undefined,
): string {
  const dayCount = new Set(occurrences.map(row => row.local_date)).size;
  if (dayCount > 1) {
    return `for ${dayCount} days`;
  }
  return futureDate ? 'for that day' : 'for today';
}

export function MoveSheet({
  dayItems,
  fixedScope,
  futureDate,
  laterDates = [],
  dismissLabel,
  children,
  onMove,
  onClose,
}: MoveSheetProps): ReactNode {
  const { dispatch, getState } = useAppStore();
  const [chosenScope, setChosenScope] = useState<MoveScope>('day');
  const [targetId, setTargetId] = useState<string | null>(null);
  const scope = fixedScope ?? chosenScope;
  const request = { dayItems, scope, futureDate };
  const targets = useAppSelector(
    state => selectMoveTargets(state, request),
    areTargetsEqual,
  );
  const target = targets.find(
    ({ consumer, isDisabled }) => consumer.id === targetId && !isDisabled,
  )?.consumer;

  function moveItems(consumer: Consumer): void {
    const { id, display_name } = consumer;
    const movedItems = filterMovedItems(request, id);
    const occurrences = [
      ...movedItems.map(({ occurrence }) => occurrence),
      ...selectLaterOccurrences(getState(), movedItems, laterDates, consumer),
    ];
    const undoMove = dispatch(
      scope === 'day'
        ? moveOccurrences(occurrences, id)
        : reassignItems(
            movedItems.map(({ item }) => item),
            id,
          ),
    );
    const dayLabel = describeDays(occurrences, futureDate);
    showToast(
      `${formatItemSummary(movedItems)} moved to ${display_name} ${scope === 'day' ? dayLabel : 'from now on'}`,
      { label: 'Undo', onPress: () => dispatch(undoMove) },
    );
    setTargetId(null);
    onMove([id, ...movedItems.map(({ occurrence }) => occurrence.consumer_id)]);
  }

  return (
    <BottomSheet
      title={
        dayItems.length === 0
          ? 'Choose what to move'
          : `Move ${formatQuotedItemSummary(dayItems)} to…`
      }
      onClose={onClose}
      footer={
        <>
          {!fixedScope && (
            <ChipGroup
              label="How long"
              options={SCOPE_OPTIONS}
              value={scope}
              onChange={setChosenScope}
            />
          )}
          <ButtonRow>
            {dismissLabel && (
              <DismissButton variant="outline" label={dismissLabel} />
            )}
            <Button
              icon={ArrowRightLeft}
              label={target ? `Move to ${target.display_name}` : 'Move'}
              disabled={!target}
              onPress={target && (() => moveItems(target))}
            />
          </ButtonRow>
        </>
      }
    >
      {children}
      {scope === 'permanent' && (
        <AppText variant="caption" color="mutedText">
          {describeReassignment(dayItems)}
        </AppText>
      )}
      <TargetList
        targets={targets}
        selectedId={target?.id}
        onSelect={setTargetId}
      />
    </BottomSheet>
  );
}
