import { randomUUID } from 'node:crypto';
import { encodeCursor } from '../../src/http/cursors.js';

/** Wrong types, text that PostgreSQL cannot store, and values at and beyond each kind of bound. */
export const INVALID_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  '',
  'a\0b',
  '\ud800',
  '\'"%\\\r\n<../',
  'a'.repeat(3000),
  randomUUID(),
  '0000-01-01',
  '1900-01-01',
  '2027-02-30',
  '2999-12-30',
  '9999-12-27',
  '1900-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  '24:00',
  encodeCursor({ epoch: randomUUID(), versions: { a: 1 } }),
  [],
  [null, 'a'],
  { constructor: null, toString: 1 },
];

function isContainer(value) {
  return typeof value === 'object' && value !== null;
}

/** Returns a copy of `container` for each of its fields, at any depth, and each replacement. */
export function listMutations(container, replacements) {
  return Object.entries(container).flatMap(([key, field]) =>
    [
      ...replacements,
      ...(isContainer(field) ? listMutations(field, replacements) : []),
    ].map(value =>
      Array.isArray(container)
        ? container.with(key, value)
        : { ...container, [key]: value },
    ),
  );
}

/** Returns ids that exist, for use in fields that expect a row of another table or team. */
export function listExistingIds({ consumer, item, owner, foreignTeam }) {
  return [
    consumer.id,
    item.id,
    owner.profile.id,
    foreignTeam.teamId,
    foreignTeam.item.task_id,
  ];
}
