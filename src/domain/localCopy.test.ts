import {
  buildCompletion,
  buildConsumer,
  buildListItem,
  buildTeam,
  START_TIME,
  TEAM_ID,
} from '../../test/factories';
import { applySyncPages, EMPTY_TABLES } from './localCopy';

function applyPage(tables, page) {
  return applySyncPages(
    tables,
    [{ is_snapshot: false, revoked_team_ids: [], rows: {}, ...page }],
    Date.parse(START_TIME),
  );
}

const item = buildListItem();
const rows = {
  teams: [buildTeam()],
  consumers: [buildConsumer()],
  list_items: [item],
  completions: [buildCompletion(item)],
};
const tables = applyPage(EMPTY_TABLES, { rows });

test('a snapshot removes the rows that it does not have', () => {
  expect(
    applyPage(tables, { is_snapshot: true, rows: { ...rows, list_items: [] } })
      .list_items,
  ).toEqual({});
});

test('an unchanged table keeps its identity', () => {
  expect(
    applyPage(tables, {
      is_snapshot: true,
      rows: JSON.parse(JSON.stringify(rows)),
    }).list_items,
  ).toBe(tables.list_items);
});

test("a deleted consumer's completions are removed", () => {
  expect(
    applyPage(tables, {
      rows: { consumers: [buildConsumer({ deleted_at: START_TIME })] },
    }).completions,
  ).toEqual({});
});

test("a revoked team's rows are removed", () => {
  expect(applyPage(tables, { revoked_team_ids: [TEAM_ID] })).toEqual(
    EMPTY_TABLES,
  );
});
