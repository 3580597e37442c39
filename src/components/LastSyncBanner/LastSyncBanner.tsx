import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import {
  getLastSyncTime,
  mayHaveUnsentCompletions,
} from '../../domain/deviceHealth';
import { formatElapsedTime } from '../../domain/formatting';
import { getLocalDateTime } from '../../domain/time';
import { useAppSelector } from '../../redux/hooks';
import { selectConsumerRows, selectRow } from '../../redux/selectors/rows';
import { selectPossessive } from '../../redux/selectors/self';
import type { RootState } from '../../redux/store';
import { Banner } from '../Banner/Banner';

interface LastSyncBannerProps {
  consumerId: string | undefined;
  /** The last local date that the screen shows. A sync after it hides the banner. */
  lastDate?: string;
}

function selectMessage(
  state: RootState,
  { consumerId, lastDate }: LastSyncBannerProps,
): string | null {
  const { minute } = state.runtime;
  const consumer = selectRow(state, 'consumers', consumerId);
  if (!consumer) {
    return null;
  }
  const devices = selectConsumerRows(state, 'devices', consumer.id);
  const lastSyncTime = getLastSyncTime(devices);
  if (!lastSyncTime || !mayHaveUnsentCompletions(devices, minute)) {
    return null;
  }
  if (
    lastDate &&
    lastDate < getLocalDateTime(lastSyncTime, consumer.timezone).date
  ) {
    return null;
  }
  return `More may be done: ${selectPossessive(state, consumer)} phone last synced ${formatElapsedTime(lastSyncTime, minute)}.`;
}

/** Says that a person's phone may hold completions that the screen does not show yet. */
export function LastSyncBanner(props: LastSyncBannerProps): ReactNode {
  const message = useAppSelector(state => selectMessage(state, props));
  return message && <Banner tone="neutral" icon={CloudOff} message={message} />;
}
