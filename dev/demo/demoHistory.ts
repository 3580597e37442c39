import { matchesRecurrence } from '../../src/domain/dayList';
import { deriveId } from '../../src/domain/ids';
import {
  addDays,
  getLocalDateTime,
  getTimestamp,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/domain/time';
import type { ApiCaller, StampedChange } from './apiCaller';
import {
  buildCompletionChange,
  type CreatedConsumer,
  type CreatedItem,
} from './rows';

export const HISTORY_DAY_COUNT = 8 * 7;

/** Returns a number from 0 to 1 that is always the same for the same parts. */
function deriveFraction(...parts: (string | number)[]): number {
  return parseInt(deriveId(...parts.map(String)).slice(0, 8), 16) / 2 ** 32;
}

/** Returns completions up to now, in which the person finishes more and needs fewer prompts over time. */
export function buildDemoHistory(
  device: ApiCaller,
  consumer: CreatedConsumer,
  items: CreatedItem[],
): StampedChange[] {
  const today = getLocalDateTime(Date.now(), consumer.timezone).date;
  const changes: StampedChange[] = [];
  for (let dayIndex = 0; dayIndex <= HISTORY_DAY_COUNT; dayIndex += 1) {
    const date = addDays(today, dayIndex - HISTORY_DAY_COUNT);
    const progress = dayIndex / HISTORY_DAY_COUNT;
    const completionRate =
      0.45 + 0.15 * deriveFraction(consumer.display_name) + 0.35 * progress;

    for (const item of items.filter(
      candidate => !candidate.choosable && matchesRecurrence(candidate, date),
    )) {
      const getFraction = (purpose: string): number =>
        deriveFraction(consumer.display_name, item.position, dayIndex, purpose);
      const plannedTime =
        getTimestamp(
          { date, time: item.daily_time ?? '07:30' },
          consumer.timezone,
        ) + (item.daily_time ? 0 : item.position * 2 * HOUR_MS);
      const completedTime =
        plannedTime +
        Math.round((getFraction('time') * 30 - 14 - 10 * progress) * MINUTE_MS);
      const prompts = Math.floor(
        getFraction('prompts') * (4.5 - 3.2 * progress),
      );
      const hardestStep =
        item.task.steps[item.position % item.task.steps.length];
      if (
        getFraction('completion') < completionRate &&
        completedTime < Date.now()
      ) {
        changes.push(
          buildCompletionChange(device, item, {
            local_date: date,
            completed_at: new Date(completedTime).toISOString(),
            prompts,
            step_prompts:
              hardestStep && prompts > 0
                ? { [hardestStep.id]: Math.ceil(prompts / 2) }
                : {},
            overdue: item.daily_time !== null && completedTime > plannedTime,
          }),
        );
      }
    }
  }
  return changes;
}
