import { matchesRecurrence } from '../../src/domain/dayList';
import { deriveId } from '../../src/domain/ids';
import {
  addDays,
  getLocalDateTime,
  getTimestamp,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/domain/time';
import type { Completion } from '../../src/domain/types';
import type { ApiCaller, StampedChange } from './apiCaller';
import {
  buildCompletionChange,
  type CreatedConsumer,
  type CreatedItem,
} from './rows';

export const HISTORY_DAY_COUNT = 8 * 7;

// Multiples of this number spread evenly from 0 to 1, so weekly rates vary less than random draws.
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const HARDEST_STEP_SHARE = 0.65;

/** The last `dayIndex`, HISTORY_DAY_COUNT, is today. */
interface DemoOccurrence {
  name: string;
  item: CreatedItem;
  dayIndex: number;
}

/** Returns a number from 0 to 1 that is always the same for the same parts. */
function deriveFraction(...parts: (string | number)[]): number {
  return parseInt(deriveId(...parts.map(String)).slice(0, 8), 16) / 2 ** 32;
}

function isCompleted({ name, item, dayIndex }: DemoOccurrence): boolean {
  const rate =
    0.45 + 0.15 * deriveFraction(name) + (0.35 * dayIndex) / HISTORY_DAY_COUNT;
  const offset = deriveFraction(
    name,
    item.position,
    HISTORY_DAY_COUNT,
    'completion',
  );
  return (offset + (HISTORY_DAY_COUNT - dayIndex) * GOLDEN_RATIO) % 1 < rate;
}

/** An easy task ends without prompts. Most of a task's prompts are on one step. */
function buildPrompts({
  name,
  item,
  dayIndex,
}: DemoOccurrence): Pick<Completion, 'prompts' | 'step_prompts'> {
  const getFraction = (purpose: string): number =>
    deriveFraction(name, item.position, dayIndex, purpose);
  const difficulty = 2 + 3.5 * deriveFraction(name, item.position);
  const prompts = Math.floor(
    getFraction('prompts') *
      difficulty *
      (1 - (0.6 * dayIndex) / HISTORY_DAY_COUNT),
  );
  const { steps } = item.task;
  const stepIndex =
    getFraction('isHardestStep') < HARDEST_STEP_SHARE
      ? item.position % steps.length
      : Math.floor(getFraction('step') * steps.length);
  const step = steps[stepIndex];
  return {
    prompts,
    step_prompts: step && prompts > 0 ? { [step.id]: prompts } : {},
  };
}

/** Returns completions up to now, in which the person finishes more and needs fewer prompts over time. */
export function buildDemoHistory(
  device: ApiCaller,
  consumer: CreatedConsumer,
  items: CreatedItem[],
): StampedChange[] {
  const { display_name: name, timezone } = consumer;
  const today = getLocalDateTime(Date.now(), timezone).date;
  const changes: StampedChange[] = [];
  for (let dayIndex = 0; dayIndex <= HISTORY_DAY_COUNT; dayIndex += 1) {
    const date = addDays(today, dayIndex - HISTORY_DAY_COUNT);
    for (const item of items.filter(
      candidate => !candidate.choosable && matchesRecurrence(candidate, date),
    )) {
      const occurrence = { name, item, dayIndex };
      const plannedTime =
        getTimestamp({ date, time: item.daily_time ?? '07:30' }, timezone) +
        (item.daily_time ? 0 : item.position * 2 * HOUR_MS);
      const delayMinutes =
        30 * deriveFraction(name, item.position, dayIndex, 'time') -
        20 -
        (8 * dayIndex) / HISTORY_DAY_COUNT;
      const completedTime = plannedTime + Math.round(delayMinutes * MINUTE_MS);
      if (isCompleted(occurrence) && completedTime < Date.now()) {
        changes.push(
          buildCompletionChange(device, item, {
            local_date: date,
            completed_at: new Date(completedTime).toISOString(),
            overdue: item.daily_time !== null && completedTime > plannedTime,
            ...buildPrompts(occurrence),
          }),
        );
      }
    }
  }
  return changes;
}
