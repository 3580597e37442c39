import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTeam } from '../context/TeamContext';
import { HOUR_MS } from '../domain/time';
import { useAppSelector } from '../redux/hooks';

/** Changes within this interval share one request. */
export const REFRESH_DELAY_MS = 1500;

/**
 * Refetches the focused screen's query after the team's data, the connection or the hour changes.
 * The hourly refetch covers the date change in each person's zone.
 */
export function useRefreshOnSync(
  query: { isFetching: boolean; refetch(): unknown },
  { isEnabled = true } = {},
): void {
  const team = useTeam();
  const isFocused = useIsFocused();
  const revision = useAppSelector(({ sync, runtime }) =>
    [
      sync.teamVersions[team.id],
      runtime.syncErrorCode,
      Math.floor(runtime.minute / HOUR_MS),
    ].join(),
  );
  const [fetchedRevision, setFetchedRevision] = useState(revision);
  const isDue =
    isEnabled && isFocused && !query.isFetching && revision !== fetchedRevision;

  const refreshQuery = useEffectEvent(() => {
    setFetchedRevision(revision);
    query.refetch();
  });

  useEffect(() => {
    if (isDue) {
      const timer = setTimeout(refreshQuery, REFRESH_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isDue]);
}
