import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { PowerRestrictions } from '../../platform/adapters';

/** Reads the values again when the user returns from the system's settings. */
export function usePowerRestrictions(): PowerRestrictions | undefined {
  const { appState, notifications } = useServices().adapters;
  const { data, refetch } = useQuery({
    queryKey: ['power-restrictions'],
    queryFn: () => notifications.getPowerRestrictions(),
  });
  useEffect(() => appState.subscribe(() => refetch()), [appState, refetch]);
  return data;
}
