import { useEffect, useState } from 'react';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { selectLocalDateTime } from '../../redux/selectors/day';
import { selectDeliveryStatus } from '../../redux/selectors/devices';
import { selectRow } from '../../redux/selectors/rows';
import type { RootState } from '../../redux/store';
import { hideToast } from '../ToastHost/showToast';

export interface ChangedConsumers {
  ids: string[];
  /** True when an Outbox entry has failed since the last change. */
  hasNewFailure: boolean;
  addIds(consumerIds: string[]): void;
  clearIds(): void;
}

function selectIsDeliveryPending(
  state: RootState,
  consumerId: string,
): boolean {
  const consumer = selectRow(state, 'consumers', consumerId);
  return (
    consumer !== undefined &&
    selectDeliveryStatus(state, consumer) === 'pending'
  );
}

/** Tracks, for a DeliveryBanner, the people of today's latest change and those whom an earlier one has not reached. */
export function useChangedConsumers(): ChangedConsumers {
  const store = useAppStore();
  const today = useAppSelector(
    state => selectLocalDateTime(state, state.runtime.timeZone).date,
  );
  const failures = useAppSelector(state => state.outbox.failures);
  const [idsByDate, setIdsByDate] = useState<Record<string, string[]>>({});
  const ids = idsByDate[today] ?? [];
  const [knownFailures, setKnownFailures] = useState(failures);
  const [hasNewFailure, setHasNewFailure] = useState(false);
  if (failures !== knownFailures) {
    setKnownFailures(failures);
    if (
      ids.length > 0 &&
      Object.keys(failures).some(entryId => !knownFailures[entryId])
    ) {
      setHasNewFailure(true);
    }
  }
  // The toast that confirmed the change is no longer true.
  useEffect(() => {
    if (hasNewFailure) {
      hideToast();
    }
  }, [hasNewFailure]);
  return {
    ids,
    hasNewFailure,
    addIds(consumerIds) {
      const pendingIds = ids.filter(id =>
        selectIsDeliveryPending(store.getState(), id),
      );
      setIdsByDate({ [today]: [...new Set([...pendingIds, ...consumerIds])] });
      setHasNewFailure(false);
    },
    clearIds() {
      setIdsByDate({});
      setHasNewFailure(false);
    },
  };
}
