import { useState } from 'react';
import { useConsumer } from '../../context/ConsumerContext';
import { pickChangedFields } from '../../domain/changes';
import { hasTimePassed } from '../../domain/dayList';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLocalDateTime } from '../../redux/selectors/day';
import {
  type ItemSchedule,
  setScheduleException,
  updateListItem,
} from '../../redux/thunks/listItems';
import type { EditorItem } from './editorItems';
import { type ScheduleDraft, useScheduleDraft } from './useScheduleDraft';

interface ItemForm extends ScheduleDraft {
  changedFields: Partial<ItemSchedule>;
  /** True when the edited schedule makes the item overdue at once. */
  becomesOverdue: boolean;
  skipsToday: boolean;
  setSkipsToday(skipsToday: boolean): void;
  saveChanges(): void;
}

/** The unsaved values of ItemSheet: the item's schedule and today's exclusion. */
export function useItemForm({
  item,
  occurrence,
  completion,
  isSkippedToday,
}: EditorItem): ItemForm {
  const dispatch = useAppDispatch();
  const consumer = useConsumer();
  const draft = useScheduleDraft(item);
  const { initialSchedule, schedule } = draft;
  const [skipOverride, setSkipOverride] = useState<boolean | null>(null);
  const skipsToday = skipOverride ?? isSkippedToday;
  const changedFields = pickChangedFields(initialSchedule, schedule);
  const becomesOverdue = useAppSelector(state => {
    const now = selectLocalDateTime(state, consumer.timezone);
    return (
      !completion &&
      !isSkippedToday &&
      !hasTimePassed(initialSchedule, now) &&
      hasTimePassed(schedule, now)
    );
  });

  function saveChanges(): void {
    dispatch(updateListItem(item, changedFields));
    if (skipsToday !== isSkippedToday) {
      dispatch(
        setScheduleException(
          item.team_id,
          occurrence,
          skipsToday ? 'exclude' : null,
        ),
      );
    }
  }

  return {
    ...draft,
    changedFields,
    becomesOverdue,
    skipsToday,
    setSkipsToday: setSkipOverride,
    saveChanges,
  };
}
