import { useMemo } from 'react';
import { useAppSelector } from '../../redux/hooks';
import {
  selectFailedEntries,
  selectQueuedEntries,
} from '../../redux/selectors/outbox';
import { selectTeamMembers } from '../../redux/selectors/teams';
import {
  buildThreadMessages,
  type ThreadMessage,
  type ThreadSources,
} from './threadMessages';

/** Returns the active team's `messages` with the Outbox and its failures on top. */
export function useThreadMessages({
  teamId,
  profileId,
  messages,
}: Pick<ThreadSources, 'teamId' | 'profileId' | 'messages'>): ThreadMessage[] {
  const members = useAppSelector(selectTeamMembers);
  const queuedEntries = useAppSelector(selectQueuedEntries);
  const failedEntries = useAppSelector(selectFailedEntries);
  return useMemo(
    () =>
      buildThreadMessages({
        teamId,
        profileId,
        messages,
        members,
        queuedEntries,
        failedEntries,
      }),
    [teamId, profileId, messages, members, queuedEntries, failedEntries],
  );
}
