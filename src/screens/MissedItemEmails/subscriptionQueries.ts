import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

const QUERY_KEY = ['missed-item-subscriptions'];

type SubscriptionsByConsumerId = Record<string, boolean>;

interface SubscriptionUpdate {
  consumerId: string;
  isSubscribed: boolean;
}

export function useSubscriptions(): UseQueryResult<SubscriptionsByConsumerId> {
  const { api } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    async queryFn({ signal }) {
      const { consumer_ids } = await api.sendRequest(
        'get',
        '/missed-item-subscriptions',
        { signal },
      );
      return Object.fromEntries(consumer_ids.map(id => [id, true]));
    },
  });
}

/** The cached value changes only after the server has stored the update. */
export function useSubscriptionUpdate(): UseMutationResult<
  void,
  Error,
  SubscriptionUpdate
> {
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn({ consumerId, isSubscribed }) {
      await api.sendRequest(
        isSubscribed ? 'put' : 'delete',
        '/missed-item-subscriptions/{consumer_id}',
        {
          path: { consumer_id: consumerId },
        },
      );
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData<SubscriptionsByConsumerId>(
        QUERY_KEY,
        subscriptions => ({
          ...subscriptions,
          [consumerId]: isSubscribed,
        }),
      );
    },
  });
}
