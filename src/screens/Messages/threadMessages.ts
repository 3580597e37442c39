import type { IMessage } from 'react-native-gifted-chat';
import { MINUTE_MS } from '../../domain/time';
import type {
  Attachment,
  Membership,
  Message,
  OutboxEntry,
} from '../../domain/types';
import type { FailedEntry, QueuedEntry } from '../../redux/slices/outboxSlice';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

/** A synced or unsent message in the shape that GiftedChat takes. */
export interface ThreadMessage extends IMessage {
  _id: string;
  createdAt: number;
  user: { _id: string; name: string };
  attachment: Attachment | null;
  failure?: FailedEntry;
}

export interface ThreadSources {
  teamId: string;
  profileId: string;
  /** Newest first. */
  messages: Message[];
  members: Membership[];
  /** Oldest first. */
  queuedEntries: QueuedEntry[];
  /** Newest first. */
  failedEntries: FailedEntry[];
}

function convertSyncedMessage(
  message: Message,
  members: Membership[],
): ThreadMessage {
  const author = members.find(
    member => member.profile_id === message.author_id,
  );
  return {
    _id: message.id,
    createdAt: Date.parse(message.sent_at),
    user: {
      _id: message.author_id ?? '',
      name: author?.display_name ?? message.author_name,
    },
    text: message.body,
    attachment: message.attachment,
  };
}

function listUnsyncedMessages({
  teamId,
  profileId,
  messages,
  queuedEntries,
  failedEntries,
}: ThreadSources): ThreadMessage[] {
  const listedIds = new Set(messages.map(message => message.id));
  const lastSentTime = messages[0] ? Date.parse(messages[0].sent_at) : 0;
  const candidates: {
    entry: OutboxEntry;
    pending?: boolean;
    failure?: FailedEntry;
  }[] = [
    ...queuedEntries
      .map(({ entry, acceptedVersion }) => ({
        entry,
        pending: acceptedVersion === null,
      }))
      .reverse(),
    ...failedEntries.map(failure => ({ entry: failure.entry, failure })),
  ];
  const unsyncedMessages: ThreadMessage[] = [];
  for (const { entry, ...status } of candidates) {
    if (
      entry.table === 'messages' &&
      entry.operation === 'create' &&
      entry.team_id === teamId &&
      !listedIds.has(entry.row_id)
    ) {
      listedIds.add(entry.row_id);
      unsyncedMessages.push({
        ...status,
        _id: entry.row_id,
        // A slow phone clock must not put an earlier day's heading at the end of the thread.
        createdAt: Math.max(Date.parse(entry.updated_at), lastSentTime),
        user: { _id: profileId, name: 'You' },
        text: entry.payload.body,
        attachment: entry.payload.attachment,
      });
    }
  }
  return unsyncedMessages;
}

/** Returns the thread, newest first: waiting messages, failed ones, then the server's in its order. */
export function buildThreadMessages(sources: ThreadSources): ThreadMessage[] {
  const deletedIds = sources.queuedEntries
    .filter(({ entry }) => entry.operation === 'delete')
    .map(({ entry }) => entry.row_id);
  return [
    ...listUnsyncedMessages(sources),
    ...sources.messages
      .filter(
        message => !message.deleted_at && !deletedIds.includes(message.id),
      )
      .map(message => convertSyncedMessage(message, sources.members)),
  ];
}

/** GiftedChat passes an empty object as the neighbor of the first and the last message. */
export function isSameGroup(
  message: ThreadMessage,
  neighbor: Partial<ThreadMessage> = {},
): boolean {
  return (
    message.user._id === neighbor.user?._id &&
    Math.abs(message.createdAt - (neighbor.createdAt ?? 0)) < GROUP_INTERVAL_MS
  );
}
