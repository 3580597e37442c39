import { useState } from 'react';
import type { ListItem } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { deleteDraft, saveDraft } from '../../redux/slices/draftsSlice';
import {
  getItemSchedule,
  type ItemSchedule,
} from '../../redux/thunks/listItems';

export interface ScheduleDraft {
  initialSchedule: ItemSchedule;
  schedule: ItemSchedule;
  /** True when the sheet opened with unsaved changes. */
  isRestored: boolean;
  updateSchedule(fields: Partial<ItemSchedule>): void;
  discardDraft(): void;
}

/** An item's schedule with its unsaved changes, which survive the idle return to Talking Pictures. */
export function useScheduleDraft(item: ListItem): ScheduleDraft {
  const dispatch = useAppDispatch();
  const key = `schedule:${item.id}`;
  const [initialSchedule] = useState(() => getItemSchedule(item));
  const draft = useAppSelector(
    state => state.drafts[key] as Partial<ItemSchedule> | undefined,
  );
  const [isRestored] = useState(draft !== undefined);
  return {
    initialSchedule,
    isRestored,
    schedule: { ...initialSchedule, ...draft },
    updateSchedule: fields =>
      dispatch(saveDraft({ key, values: { ...draft, ...fields } })),
    discardDraft: () => dispatch(deleteDraft(key)),
  };
}
