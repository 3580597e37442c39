import type { TemplateContent } from '../mail/template.js';
import { getLocalDate, MINUTE_MS } from '../time.js';
import type { MissedItem } from './detection.js';
import type { Subscription } from './queries.js';

// An open app reports its status every 5 minutes.
const RECENT_SYNC_THRESHOLD_MS = 10 * MINUTE_MS;

/** Returns "8:00 AM CST", or "11:45 PM CST on Monday, January 11" for another day. */
function formatLocalTime(time: Date, timeZone: string, now: Date): string {
  const timeText = time.toLocaleTimeString('en-US', {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  const dateText = time.toLocaleDateString('en-US', {
    timeZone,
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
  return getLocalDate(time, timeZone) === getLocalDate(now, timeZone)
    ? timeText
    : `${timeText} on ${dateText}`;
}

/** Only a phone that synced after the due time shows that an item was not marked done. */
function describeStatus(
  { consumer_name: name, timezone, last_sync_at }: Subscription,
  items: MissedItem[],
  now: Date,
): { heading: string; explanation: string } {
  const itemsText =
    items.length === 1 ? `“${items[0]?.title}”` : `${items.length} items`;
  const notDoneHeading = `${name} hasn't marked ${itemsText} done`;
  if (!last_sync_at) {
    return {
      heading: notDoneHeading,
      explanation: `No phone is set up for ${name}, so no alert rang.`,
    };
  }

  const lastSyncAt = new Date(last_sync_at);
  const syncText = `${name}'s phone last synced at ${formatLocalTime(lastSyncAt, timezone, now)}`;
  if (items.some(item => lastSyncAt < item.due_at)) {
    return {
      heading: `${name}'s phone is out of contact: check on ${itemsText}`,
      explanation: `${syncText}, so Steplark can't tell what has been done since. The phone may be off, out of battery or offline, or Steplark may be closed.`,
    };
  }
  const isSyncRecent =
    now.getTime() - lastSyncAt.getTime() <= RECENT_SYNC_THRESHOLD_MS;
  return {
    heading: notDoneHeading,
    explanation: isSyncRecent
      ? `${syncText}, so it is on and connected.`
      : `${syncText}. Anything marked done after that hasn't reached Steplark yet.`,
  };
}

export function buildMissedItemMail(
  subscription: Subscription,
  items: MissedItem[],
  now: Date,
): TemplateContent {
  const { heading, explanation } = describeStatus(subscription, items, now);
  return {
    heading,
    paragraphs: [
      ...items.map(
        item =>
          `“${item.title}” was due at ${formatLocalTime(item.due_at, subscription.timezone, now)}.`,
      ),
      explanation,
    ],
    footer: `You asked for these e-mails about ${subscription.consumer_name} (${subscription.team_name}). To stop them, open Settings in Steplark and tap “Missed-item e-mails”.`,
  };
}
