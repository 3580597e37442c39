import { buildCrewRows, MAYA, ROSA } from '../../../test/crewRows';
import { buildException, buildListItem } from '../../../test/factories';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { generateId } from '../../domain/ids';
import { selectDayAssignee } from './assignments';

const item = buildListItem({ consumer_id: MAYA.id });
const move_id = generateId();
const exclusion = buildException(item, {
  kind: 'exclude',
  local_date: '2027-01-14',
  move_id,
});
const inclusion = buildException(item, {
  kind: 'include',
  consumer_id: ROSA.id,
  local_date: '2027-01-15',
  move_id,
});
const skip = buildException(item, {
  kind: 'exclude',
  local_date: '2027-01-15',
});

async function findAssignee(occurrence) {
  const { store } = await createSignedInServices(
    createTestServer(
      buildCrewRows({
        list_items: [item],
        schedule_exceptions: [exclusion, inclusion, skip],
      }),
    ),
  );
  return selectDayAssignee(store.getState(), occurrence);
}

test('a moved item is with the person whose inclusion has another date', async () => {
  expect(await findAssignee(exclusion)).toMatchObject({ id: ROSA.id });
});

test("a skip on the date of another move's inclusion has no assignee", async () => {
  expect(await findAssignee(skip)).toBeUndefined();
});
