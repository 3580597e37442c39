import { pairCaller, sendChanges } from '../../dev/demo/apiCaller';
import { buildCompletionChange, createItems } from '../../dev/demo/rows';
import { addDays, getLocalDateTime, getTimestamp } from '../../src/domain/time';
import { environment } from './environment';
import { createTestPerson, createTestTeam } from './teams';

const TASK_KEYS = [
  'clock-in',
  'wash-hands',
  'wipe-tables',
  'eat-lunch',
  'mop-the-floor',
];

export function getMorning(daysAgo) {
  const date = addDays(
    getLocalDateTime(Date.now(), environment.timeZone).date,
    -daysAgo,
  );
  return {
    date,
    time: new Date(getTimestamp({ date, time: '08:00' }, environment.timeZone)),
  };
}

/** Creates Maya with five items that have been on her list since `daysAgo`. */
export async function createPersonSince(daysAgo) {
  const team = await createTestTeam('work');
  const person = await createTestPerson(team);
  const device = await pairCaller(environment, team.owner, person.id);
  const items = await createItems(
    device,
    person,
    TASK_KEYS.map(key => ({ key })),
    getMorning(daysAgo).time,
  );

  function completeItems(itemCount, dayOffsets) {
    return sendChanges(
      device,
      dayOffsets.map(getMorning).flatMap(({ date, time }) =>
        items.slice(0, itemCount).map(item =>
          buildCompletionChange(device, item, {
            local_date: date,
            completed_at: time.toISOString(),
          }),
        ),
      ),
    );
  }

  return { team, person, completeItems };
}

export function getRateTile(page, rate) {
  return page.getByRole('group', { name: `Completed ${rate}` }).getByText(rate);
}
