import { expect, test } from 'vitest';
import { pairDevice } from './support/clients.js';
import { createPerson, MONDAY } from './support/reports.js';

test.each([0, 5, 520, 'all'])(
  'week_count %s is refused with the allowed values',
  async week_count => {
    const maya = await createPerson();

    expect(
      (await maya.readReport('/reports/person', { week_count })).error,
    ).toEqual({
      code: 'invalid_request',
      message: 'query.week_count: must be one of 4, 8, 26, 52',
    });
  },
);

test.each([
  ['2027-01-05', 'must be a Monday'],
  ['2027-01-11', 'must not be later than the current week'],
  ['soon', 'Invalid ISO date'],
])('week_start %s is refused: %s', async (week_start, expected) => {
  const maya = await createPerson();

  expect(
    (await maya.readReport('/reports/week', { week_start })).error.message,
  ).toContain(expected);
});

test.each(['person', 'week', 'pdf', 'csv'])(
  "/reports/%s does not find another team's person",
  async name => {
    const maya = await createPerson();
    const { consumer } = await createPerson();

    const { error } = await maya.readReport(`/reports/${name}`, {
      consumer_id: consumer.id,
      week_start: MONDAY,
    });

    expect(error.code).toBe('not_found');
  },
);

test.each([
  ['person', 200],
  ['team', 403],
])(
  'a paired device that names its person reads /reports/%s with status %i',
  async (name, expected) => {
    const { owner, consumer } = await createPerson();
    const device = await pairDevice(owner, consumer);

    const { status } = await device.api
      .get(`/reports/${name}`)
      .query({ team_id: owner.teamId, consumer_id: consumer.id });

    expect(status).toBe(expected);
  },
);
