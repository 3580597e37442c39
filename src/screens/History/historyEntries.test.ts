import {
  buildCompletion,
  buildListItem,
  buildTask,
  TEAM_ID,
} from '../../../test/factories';
import { mergeHistory } from './historyEntries';

test.each([
  [true, ['2027-01-12', '2027-01-11']],
  [false, ['2027-01-12', '2027-01-11', '2027-01-10']],
])('with hasNextPage %s, the merged dates are %j', (hasNextPage, expected) => {
  const item = buildListItem();
  const localCompletions = ['2027-01-10', '2027-01-11', '2027-01-12'].map(
    local_date => buildCompletion(item, { local_date }),
  );

  const entries = mergeHistory({
    serverEntries: [localCompletions[1]],
    hasNextPage,
    localCompletions,
    tasksById: { [item.task_id]: buildTask() },
    filter: { team_id: TEAM_ID },
  });

  expect(entries.map(entry => entry.local_date)).toEqual(expected);
});
