import { filterByDay, getItemsForDate, type ListRows } from './dayList';
import { formatList, formatTime } from './formatting';
import {
  addDays,
  DAY_MS,
  getLocalDateTime,
  getTimestamp,
  MINUTE_MS,
} from './time';
import type { Completion, Consumer, Task } from './types';

// Android documents a limit of 50 scheduled notifications, and iOS has one of 64.
const MAX_NOTIFICATIONS = 50;
const MAX_PLANNED_DAYS = 366;

export const FOLLOW_UP_DELAY_MS = 10 * MINUTE_MS;
export const ALERT_ID_PREFIX = 'alert-';

export interface PlannedNotification {
  id: string;
  timestamp: number;
  title: string;
  body: string;
}

export interface NotificationSchedule {
  upcoming: PlannedNotification[];
  /** Today's past notifications that still have an unfinished item. They must stay displayed. */
  overdueIds: string[];
  /** The local date of the last notification, when later ones did not fit. */
  endDate: string | null;
}

export interface PersonRows extends ListRows {
  consumer: Consumer;
  completions: Completion[];
}

export interface ScheduleInput {
  people: PersonRows[];
  tasksById: Record<string, Task>;
  now: number;
}

interface Alert {
  timestamp: number;
  date: string;
  dueTime: string;
  taskId: string;
  personName: string;
  isFollowUp: boolean;
}

type AlertGroup = [Alert, ...Alert[]];

export function getAlertId(timestamp: number): string {
  return `${ALERT_ID_PREFIX}${timestamp}`;
}

function listAlertsForDate(
  person: PersonRows,
  date: string,
  now: number,
): Alert[] {
  const { consumer } = person;
  const completions = filterByDay(person.completions, consumer.id, date);
  return getItemsForDate(person, consumer.id, date).flatMap(item => {
    if (
      !item.daily_time ||
      completions.some(row => row.list_item_id === item.id)
    ) {
      return [];
    }
    const alert = {
      timestamp: getTimestamp(
        { date, time: item.daily_time },
        consumer.timezone,
      ),
      date,
      dueTime: item.daily_time,
      taskId: item.task_id,
      personName: consumer.display_name,
      isFollowUp: false,
    };
    if (alert.timestamp - now > DAY_MS) {
      return [alert];
    }
    const followUp = {
      ...alert,
      timestamp: alert.timestamp + FOLLOW_UP_DELAY_MS,
      isFollowUp: true,
    };
    // After midnight the card is the next day's, and a follow-up would prompt for the wrong dose.
    return getLocalDateTime(followUp.timestamp, consumer.timezone).date === date
      ? [alert, followUp]
      : [alert];
  });
}

/** Lists whole days from today on, until they have more than MAX_NOTIFICATIONS future timestamps. */
function listAlerts(
  person: PersonRows,
  { tasksById, now }: ScheduleInput,
): Alert[] {
  // The items of a deleted task stay in the local copy until the deletion syncs.
  const timedRows = {
    ...person,
    items: person.items.filter(
      item => item.daily_time && item.task_id in tasksById,
    ),
  };
  const today = getLocalDateTime(now, person.consumer.timezone).date;
  const alerts: Alert[] = [];
  const futureTimestamps = new Set<number>();
  for (
    let dayIndex = 0;
    dayIndex < MAX_PLANNED_DAYS && futureTimestamps.size <= MAX_NOTIFICATIONS;
    dayIndex += 1
  ) {
    for (const alert of listAlertsForDate(
      timedRows,
      addDays(today, dayIndex),
      now,
    )) {
      alerts.push(alert);
      if (alert.timestamp > now) {
        futureTimestamps.add(alert.timestamp);
      }
    }
  }
  return alerts;
}

function groupByTimestamp(alerts: Alert[]): AlertGroup[] {
  const groups = new Map<number, AlertGroup>();
  for (const alert of alerts) {
    const group = groups.get(alert.timestamp);
    groups.set(alert.timestamp, group ? [...group, alert] : [alert]);
  }
  return [...groups.values()].sort(
    ([first], [second]) => first.timestamp - second.timestamp,
  );
}

function buildNotification(
  group: AlertGroup,
  { people, tasksById }: ScheduleInput,
): PlannedNotification {
  const titles = group.map(alert => {
    const title = tasksById[alert.taskId]?.title ?? '';
    return people.length > 1 ? `${alert.personName}: ${title}` : title;
  });
  const { timestamp, dueTime, isFollowUp } =
    group.find(alert => !alert.isFollowUp) ?? group[0];
  return {
    id: getAlertId(timestamp),
    timestamp,
    title: formatList(titles),
    body: isFollowUp
      ? `Still to do from ${formatTime(dueTime)}.`
      : `It's ${formatTime(dueTime)}.`,
  };
}

export function buildNotificationSchedule(
  input: ScheduleInput,
): NotificationSchedule {
  const groups = groupByTimestamp(
    input.people.flatMap(person => listAlerts(person, input)),
  );
  const pastGroups = groups.filter(([alert]) => alert.timestamp <= input.now);
  const futureGroups = groups.slice(pastGroups.length);
  const finalGroup =
    futureGroups.length > MAX_NOTIFICATIONS
      ? futureGroups[MAX_NOTIFICATIONS - 1]
      : undefined;

  return {
    upcoming: futureGroups.slice(0, MAX_NOTIFICATIONS).map(group => {
      const notification = buildNotification(group, input);
      return group === finalGroup
        ? {
            ...notification,
            body: `${notification.body} Open Steplark to keep getting alerts.`,
          }
        : notification;
    }),
    overdueIds: pastGroups.map(group => buildNotification(group, input).id),
    endDate: finalGroup?.[0].date ?? null,
  };
}

/** Returns immediate notifications for the alerts that were due at `timestamps`, under those alerts' ids. */
export function buildLateNotifications(
  input: ScheduleInput,
  timestamps: number[],
): PlannedNotification[] {
  const alerts = input.people
    .flatMap(person => listAlerts(person, input))
    .filter(alert => !alert.isFollowUp && timestamps.includes(alert.timestamp))
    .map(alert => ({ ...alert, isFollowUp: true }));
  return groupByTimestamp(alerts).map(group => ({
    ...buildNotification(group, input),
    timestamp: input.now,
  }));
}
