import { useEffect, useState } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { hideToast } from '../ToastHost/showToast';

export interface ChangedConsumers {
  ids: string[];
  /** True when an Outbox entry has failed since the last change. */
  hasNewFailure: boolean;
  addIds(consumerIds: string[]): void;
  clearIds(): void;
}

/** Collects the people whose lists were changed on a screen, for its DeliveryBanner. */
export function useChangedConsumers(): ChangedConsumers {
  const failures = useAppSelector(state => state.outbox.failures);
  const [ids, setIds] = useState<string[]>([]);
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
      setIds([...new Set([...(hasNewFailure ? [] : ids), ...consumerIds])]);
      setHasNewFailure(false);
    },
    clearIds() {
      setIds([]);
      setHasNewFailure(false);
    },
  };
}
