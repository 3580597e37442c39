import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { refreshLocalCopy } from '../services/session/teamActions';

/** A request that changes synced rows without the Outbox. It is pending until the local copy is refreshed. */
export function useTeamRequest<Variables = void>(
  sendRequest: (variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const services = useServices();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables),
    onSuccess: () => refreshLocalCopy(services),
  });
}
