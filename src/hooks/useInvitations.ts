import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { showToast } from '../components/ToastHost/showToast';
import { useServices } from '../context/ServicesContext';
import { useTeam } from '../context/TeamContext';
import type { ApiSchemas, Invitation } from '../domain/types';
import { useAppSelector } from '../redux/hooks';
import { selectIsPairedDevice } from '../redux/selectors/session';
import { selectTeamMembers } from '../redux/selectors/teams';
import { openTeam } from '../services/session/teamActions';

const QUERY_KEY = 'invitations';

/** The pending invitations of the active team. */
export function useSentInvitations(): UseQueryResult<{
  invitations: Invitation[];
}> {
  const { api } = useServices();
  const team = useTeam();
  const memberCount = useAppSelector(state => selectTeamMembers(state).length);
  return useQuery({
    // A new member means that an invitation was used.
    queryKey: [QUERY_KEY, 'sent', team.id, memberCount],
    queryFn: () =>
      api.sendRequest('get', '/teams/{team_id}/invitations', {
        path: { team_id: team.id },
      }),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}

/** The invitations that the account can accept. They are read again whenever the user returns to the screen. */
export function useReceivedInvitations(): Invitation[] {
  const { adapters, api, queryClient } = useServices();
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  const { data } = useQuery({
    queryKey: [QUERY_KEY, 'received'],
    queryFn: () => api.sendRequest('get', '/invitations', {}),
    enabled: useIsFocused() && !isPairedDevice,
    gcTime: 0,
  });
  useEffect(
    () =>
      adapters.appState.subscribe(isForeground => {
        if (isForeground) {
          queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
        }
      }),
    [adapters, queryClient],
  );
  return data?.invitations ?? [];
}

function useInvitationMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY] }),
  });
}

/** Sends an invitation to the active team, or resends a pending one. */
export function useInvitationSending(): UseMutationResult<
  void,
  Error,
  ApiSchemas['NewInvitation']
> {
  const { api } = useServices();
  const team = useTeam();
  return useInvitationMutation(async ({ email, role }) => {
    await api.sendRequest('post', '/teams/{team_id}/invitations', {
      path: { team_id: team.id },
      body: { email, role },
    });
    showToast(`Invitation sent to ${email.trim()}`);
  });
}

/** Cancels a sent invitation, or declines a received one. */
export function useInvitationCancellation(): UseMutationResult<
  void,
  Error,
  Invitation
> {
  const { api } = useServices();
  return useInvitationMutation(({ id }) =>
    api.sendRequest('delete', '/invitations/{invitation_id}', {
      path: { invitation_id: id },
    }),
  );
}

export function useInvitationAcceptance(): UseMutationResult<
  void,
  Error,
  Invitation
> {
  const services = useServices();
  return useInvitationMutation(async ({ id, team_id, team_name }) => {
    await services.api.sendRequest(
      'post',
      '/invitations/{invitation_id}/accept',
      { path: { invitation_id: id } },
    );
    await openTeam(services, team_id);
    showToast(`You joined ${team_name}`);
  });
}
