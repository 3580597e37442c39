import { SYNCED_MESSAGE_COUNT } from '../constants/limits';
import type { Message, RowsById } from './types';

/** Keeps each team's latest sequences. Their tombstones stay, so a missing sequence always means a gap. */
export function retainRecentMessages(
  messagesById: RowsById<'messages'>,
): RowsById<'messages'> {
  const messages = Object.values(messagesById);
  const lastSequences: Record<string, number> = {};
  for (const { team_id, sequence } of messages) {
    lastSequences[team_id] = Math.max(lastSequences[team_id] ?? 0, sequence);
  }
  const recentMessages = messages.filter(
    ({ team_id, sequence }) =>
      sequence > (lastSequences[team_id] ?? 0) - SYNCED_MESSAGE_COUNT,
  );
  return recentMessages.length === messages.length
    ? messagesById
    : Object.fromEntries(recentMessages.map(message => [message.id, message]));
}

/** Returns `recentMessages`, followed by the fetched messages that continue them without a gap. All are newest first. */
export function appendEarlierMessages(
  recentMessages: Message[],
  fetchedMessages: Message[],
): Message[] {
  const firstSequence = recentMessages.at(-1)?.sequence ?? 0;
  const startIndex = fetchedMessages.findIndex(
    ({ sequence }) => sequence === firstSequence - 1,
  );
  return startIndex === -1
    ? recentMessages
    : [...recentMessages, ...fetchedMessages.slice(startIndex)];
}
