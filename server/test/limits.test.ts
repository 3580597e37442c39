import { describe, expect, test, vi } from 'vitest';
import {
  MAX_BATCH_ENTRIES,
  MAX_ITEMS_PER_LIST,
  MAX_MEDIA_BYTES_PER_TEAM,
  MAX_ROWS_PER_TEAM,
  MAX_STEP_PROMPT_KEYS,
  MAX_STEPS_PER_TASK,
} from '../src/limits.js';
import { createPairedTeam, createTeamOwner } from './support/clients.js';
import {
  buildCompletionEntry,
  buildConsumerEntry,
  buildDelete,
  buildItemEntry,
  buildStep,
  buildTaskEntry,
} from './support/entries.js';
import { sendPhoto, uploadFixture } from './support/media.js';
import { buildResourceEntry } from './support/messages.js';
import { createAppClient, services } from './support/testServer.js';

async function copyRow(table, id, copyCount) {
  const { rows } = await services.pool.query(
    `SELECT string_agg(quote_ident(column_name), ', ') AS columns FROM information_schema.columns
     WHERE table_schema = 'public' AND table_name = $1 AND column_name <> 'id' AND is_generated = 'NEVER'`,
    [table],
  );
  await services.pool.query(
    `INSERT INTO ${table} (id, ${rows[0].columns})
     SELECT gen_random_uuid(), ${rows[0].columns} FROM ${table}, generate_series(1, $2) WHERE id = $1`,
    [id, copyCount],
  );
}

function listStepIds(count) {
  return Array.from({ length: count }, (_value, index) => `step-${index}`);
}

async function sendForOutcomes(client, entries) {
  return (await client.sendEntries(entries)).map(
    result => result.error_code ?? result.status,
  );
}

describe('request rate', () => {
  function requestSync(api, { token }) {
    return api.get('/sync').auth(token, { type: 'bearer' });
  }

  test('a token over its limit is told when to retry', async () => {
    const { device } = await createPairedTeam();
    const api = createAppClient({ REQUESTS_PER_MINUTE_PER_TOKEN: '1' });
    await requestSync(api, device).expect(200);

    await requestSync(api, device).expect(429).expect('Retry-After', /^\d+$/);
  });

  test('each token has its own limit', async () => {
    const { owner, device } = await createPairedTeam();
    const api = createAppClient({ REQUESTS_PER_MINUTE_PER_TOKEN: '1' });
    await requestSync(api, device).expect(200);

    await requestSync(api, owner).expect(200);
  });

  test('an IP address over its limit is refused without a query', async () => {
    const pool = { query: vi.fn() };
    const api = createAppClient({ REQUESTS_PER_MINUTE_PER_IP: '1' }, { pool });

    await api.get('/health').expect(204);
    await api.get('/sync').auth('unknown', { type: 'bearer' }).expect(429);

    expect(pool.query).not.toHaveBeenCalled();
  });
});

test.each([
  ['consumers', buildConsumerEntry],
  ['tasks', buildTaskEntry],
  ['resources', buildResourceEntry],
])(
  'a team at its limit of %s must delete one to add one',
  async (table, buildEntry) => {
    const owner = await createTeamOwner();
    const row = await owner.applyEntry(buildEntry());
    await copyRow(table, row.id, MAX_ROWS_PER_TEAM[table] - 1);

    expect(
      await sendForOutcomes(owner, [
        buildEntry(),
        buildDelete(table, row.id),
        buildEntry(),
      ]),
    ).toEqual([`too_many_${table}`, 'applied', 'applied']);
  },
);

test('a list takes MAX_ITEMS_PER_LIST items', async () => {
  const { owner, item } = await createPairedTeam();
  await copyRow('list_items', item.id, MAX_ITEMS_PER_LIST - 2);

  expect(
    await sendForOutcomes(owner, [buildItemEntry(item), buildItemEntry(item)]),
  ).toEqual(['applied', 'too_many_items']);
});

test('a task takes MAX_STEPS_PER_TASK steps', async () => {
  const entries = [MAX_STEPS_PER_TASK, MAX_STEPS_PER_TASK + 1].map(count =>
    buildTaskEntry({ steps: listStepIds(count).map(id => buildStep({ id })) }),
  );

  expect(await sendForOutcomes(await createTeamOwner(), entries)).toEqual([
    'applied',
    'invalid_request',
  ]);
});

test('a completion takes the prompts of MAX_STEP_PROMPT_KEYS steps', async () => {
  const { device, item } = await createPairedTeam();
  const entries = [MAX_STEP_PROMPT_KEYS, MAX_STEP_PROMPT_KEYS + 1].map(count =>
    buildCompletionEntry(item, {
      step_prompts: Object.fromEntries(listStepIds(count).map(id => [id, 1])),
    }),
  );

  expect(await sendForOutcomes(device, entries)).toEqual([
    'applied',
    'invalid_request',
  ]);
});

test('the refusal of an oversized batch names the limit', async () => {
  const { api, installationId } = await createTeamOwner();
  const entries = Array(MAX_BATCH_ENTRIES + 1).fill({ id: installationId });

  const { body } = await api
    .post('/outbox')
    .send({ installation_id: installationId, entries })
    .expect(400);

  expect(body.error.message).toContain(String(MAX_BATCH_ENTRIES));
});

test('a team whose files fill its storage cannot upload', async () => {
  const owner = await createTeamOwner();
  await services.pool.query('UPDATE media SET byte_count = $2 WHERE ref = $1', [
    await uploadFixture(owner),
    MAX_MEDIA_BYTES_PER_TEAM,
  ]);

  const { body } = await sendPhoto(owner);

  expect(body.error.code).toBe('media_quota_exceeded');
});
