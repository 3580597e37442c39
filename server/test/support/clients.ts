import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  buildConsumerEntry,
  buildItemEntry,
  buildTaskEntry,
} from './entries.js';
import { clock, createApiClient, sentMails } from './testServer.js';

function convertToRows(columns) {
  return columns.id.map((_id, index) =>
    Object.fromEntries(
      Object.entries(columns).map(([name, values]) => [
        name,
        values[values.length === 1 ? 0 : index],
      ]),
    ),
  );
}

/** Returns a `GET /sync` response with `rows` instead of its columns. */
export function decodePage({ tables, ...page }) {
  const rows = Object.entries(tables).map(([table, blocks]) => [
    table,
    blocks.flatMap(convertToRows),
  ]);
  return { ...page, rows: Object.fromEntries(rows) };
}

/** Returns the request, whatever its status. Each entry gets a default team_id and updated_at. */
export function sendBatch({ api, teamId, installationId }, entries) {
  return api.post('/outbox').send({
    installation_id: installationId,
    entries: entries.map(entry => ({
      team_id: teamId,
      updated_at: clock.getTime().toISOString(),
      ...entry,
    })),
  });
}

/** Returns a caller of the API that writes to `teamId`. */
export function createClient(token, teamId, installationId = randomUUID()) {
  const api = createApiClient(token);

  async function sendEntries(entries) {
    const response = await sendBatch(
      { api, teamId, installationId },
      entries,
    ).expect(200);
    return response.body.results;
  }

  async function sendEntry(entry) {
    return (await sendEntries([entry]))[0];
  }

  /** Sends an entry that must apply, and returns its row's id and fields. */
  async function applyEntry(entry) {
    expect(await sendEntry(entry)).toEqual({
      entry_id: entry.id,
      status: 'applied',
    });
    return { id: entry.row_id, ...entry.payload };
  }

  async function readPage(query = {}) {
    return decodePage((await api.get('/sync').query(query).expect(200)).body);
  }

  async function readLiveRows(table) {
    const page = await readPage();
    return (page.rows[table] ?? []).filter(row => !row.deleted_at);
  }

  return {
    api,
    token,
    teamId,
    installationId,
    sendEntries,
    sendEntry,
    applyEntry,
    readPage,
    readLiveRows,
  };
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function requestSignInLink(email) {
  await createApiClient().post('/auth/link').send({ email }).expect(204);
  const { text } = sentMails.at(-1);
  return {
    token: text.match(/token=(\S+)/)[1],
    code: text.match(/\d{4} \d{4}/)[0],
  };
}

export async function signInUser(email = generateEmail()) {
  const { token } = await requestSignInLink(email);
  return (
    await createApiClient().post('/auth/verify').send({ token }).expect(200)
  ).body;
}

/** Creates an account and a team, and returns the owner's client. */
export async function createTeamOwner() {
  const { token, profile } = await signInUser();
  const owner = createClient(token, randomUUID());
  await owner.api
    .post('/teams')
    .send({ id: owner.teamId, name: 'Test team', kind: 'work' })
    .expect(204);
  return { ...owner, profile };
}

export function createConsumer(client, fields) {
  return client.applyEntry(buildConsumerEntry(fields));
}

/** Creates a custom task and adds it to the consumer's list. */
export async function createItem(client, consumer, fields = {}) {
  const task = await client.applyEntry(buildTaskEntry());
  return client.applyEntry(
    buildItemEntry({ consumer_id: consumer.id, task_id: task.id, ...fields }),
  );
}

export async function issuePairingCode(client, consumer) {
  return (
    await client.api
      .post('/pairing')
      .send({ consumer_id: consumer.id })
      .expect(200)
  ).body.code;
}

export function redeemPairingCode(code, installationId = randomUUID()) {
  return createApiClient()
    .post('/pairing/redeem')
    .send({ code, installation_id: installationId, device_name: 'Test phone' });
}

export async function pairDevice(client, consumer) {
  const installationId = randomUUID();
  const { body } = await redeemPairingCode(
    await issuePairingCode(client, consumer),
    installationId,
  ).expect(200);
  return {
    ...createClient(body.token, body.team_id, installationId),
    deviceId: body.device_id,
  };
}

/** Creates a team with one consumer who has one item and a paired device. */
export async function createPairedTeam() {
  const owner = await createTeamOwner();
  const consumer = await createConsumer(owner);
  const item = await createItem(owner, consumer);
  return { owner, consumer, item, device: await pairDevice(owner, consumer) };
}
