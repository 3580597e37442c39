import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { selectOwnMembership } from './session';

/** Returns a team's messages in the local copy, newest first. Includes tombstones. */
export const selectRecentMessages = createSelector(
  [
    (state: RootState) => state.localCopy.messages,
    (_state: RootState, teamId: string) => teamId,
  ],
  (messagesById, teamId) =>
    Object.values(messagesById)
      .filter(message => message.team_id === teamId)
      .sort((first, second) => second.sequence - first.sequence),
);

/** On a phone that has never shown the thread, the messages after the account's own last one are unread. */
export const selectUnreadMessages = createSelector(
  [
    selectRecentMessages,
    (state: RootState, teamId: string) => state.readSequences[teamId],
    (state: RootState, teamId: string) =>
      selectOwnMembership(state, teamId)?.profile_id,
  ],
  (messages, storedSequence, profileId) => {
    const readSequence =
      storedSequence ??
      messages.find(message => message.author_id === profileId)?.sequence ??
      0;
    return messages.filter(
      message =>
        message.sequence > readSequence &&
        message.author_id !== profileId &&
        !message.deleted_at,
    );
  },
);
