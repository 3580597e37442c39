import type { ReactNode } from 'react';
import {
  formatItemSummary,
  formatNames,
  formatQuotedItemSummary,
} from '../../domain/formatting';
import type { Consumer, ListItem } from '../../domain/types';
import { useAppStore } from '../../redux/hooks';
import type { DayItem } from '../../redux/selectors/day';
import { selectCanAddItems } from '../../redux/selectors/listItems';
import { copyItems } from '../../redux/thunks/copies';
import { ERROR_MESSAGES } from '../../services/api/errorMessages';
import { PeopleSheet } from '../PeopleSheet/PeopleSheet';
import { showToast } from '../ToastHost/showToast';

interface CopySheetProps {
  dayItems: DayItem[];
  /** Receives the ids of the people whose lists changed. */
  onCopy(consumerIds: string[]): void;
  onClose(): void;
}

function countNewItems(items: ListItem[], consumer: Consumer): number {
  return items.filter(item => item.consumer_id !== consumer.id).length;
}

export function CopySheet({
  dayItems,
  onCopy,
  onClose,
}: CopySheetProps): ReactNode {
  const store = useAppStore();
  const items = dayItems.map(({ item }) => item);

  function copyToLists(targets: Consumer[]): void {
    const fullTargets = targets.filter(
      target =>
        !selectCanAddItems(
          store.getState(),
          target.id,
          countNewItems(items, target),
        ),
    );
    if (fullTargets.length > 0) {
      showToast(
        `Nothing was copied: no room for ${formatNames(fullTargets)}. ${ERROR_MESSAGES.too_many_items}`,
      );
      onCopy([]);
      return;
    }
    const undoCopy = store.dispatch(copyItems(items, targets));
    showToast(
      `${formatItemSummary(dayItems)} copied to ${formatNames(targets)}`,
      {
        label: 'Undo',
        onPress: () => store.dispatch(undoCopy),
      },
    );
    onCopy(targets.map(target => target.id));
  }

  return (
    <PeopleSheet
      title={`Copy ${formatQuotedItemSummary(dayItems)} to…`}
      confirmLabel="Copy with times and days"
      filterConsumer={consumer => countNewItems(items, consumer) > 0}
      onConfirm={copyToLists}
      onClose={onClose}
    />
  );
}
