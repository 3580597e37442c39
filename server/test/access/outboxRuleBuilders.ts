import { buildItemEntry } from '../support/entries.js';
import { EDITORS, NOBODY } from './fixture.js';

/** Returns a rule for the fixture's rows, and one that refuses the same entry for the rows of `foreignTeam`. */
export function buildRowRules(action, allowed, buildEntry) {
  return [
    { action, allowed, buildEntry },
    {
      action: `${action} in another team`,
      allowed: NOBODY,
      buildEntry: ({ foreignTeam }) => buildEntry(foreignTeam),
    },
  ];
}

function getReference(item, field) {
  return { [field]: field === 'list_item_id' ? item.id : item[field] };
}

/** Returns rules in which one of `fields` names a row of another team, or the task or item of another consumer. */
export function buildReferenceRules(fields, buildEntry) {
  return [
    ...fields.map(field => ({
      action: `name another team's ${field}`,
      allowed: NOBODY,
      buildEntry: ({ item, foreignTeam }) =>
        buildEntry(item, getReference(foreignTeam.item, field)),
    })),
    ...fields
      .filter(field => field !== 'consumer_id')
      .map(field => ({
        action: `name another consumer's ${field}`,
        allowed: EDITORS,
        buildEntry: ({ item, otherItem }) =>
          buildEntry(item, getReference(otherItem, field)),
      })),
  ];
}

export function buildItemCopy({ consumer_id, task_id }, fields) {
  return buildItemEntry({ consumer_id, task_id, ...fields });
}

export function buildMoveRules(scope, buildMove) {
  return [
    {
      action: `move an item (${scope})`,
      allowed: EDITORS,
      buildEntry: ({ item, otherConsumer }) => buildMove(item, otherConsumer),
    },
    {
      action: `move an item to another team (${scope})`,
      allowed: NOBODY,
      buildEntry: ({ item, foreignTeam }) =>
        buildMove(item, foreignTeam.consumer),
    },
    {
      action: `move another team's item (${scope})`,
      allowed: NOBODY,
      buildEntry: ({ consumer, foreignTeam }) =>
        buildMove(foreignTeam.item, consumer),
    },
  ];
}
