import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** Requests the notification permission, then schedules the alerts again. */
export function useAlertPermissionRequest(): UseMutationResult<
  void,
  Error,
  void
> {
  const { adapters, alerts } = useServices();
  return useMutation({
    mutationFn: () => adapters.notifications.requestPermission(),
    onSettled: alerts.refreshAlerts,
  });
}
