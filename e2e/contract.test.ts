import { buildCreate, buildUpdates } from '../src/domain/changes';
import { generateId } from '../src/domain/ids';
import { createApiClient } from '../src/services/api/apiClient';
import { fetchSyncPage } from '../src/services/sync/syncPages';
import { buildCompletion } from '../test/factories';
import {
  buildEntry,
  createTeamWithCoach,
  createTeamWithItem,
  sendEntries,
  SERVERS,
} from './support/contract';
import { expect, test } from './support/fixtures';

// Screen tests rely on the in-memory server, so it must answer as the real one does.
for (const [serverName, connectServer] of Object.entries(SERVERS)) {
  test.describe(serverName, () => {
    test('a sign-in link works once', async () => {
      const { api, linkToken } = await createTeamWithItem(connectServer());

      await expect(
        api.sendRequest('post', '/auth/verify', { body: { token: linkToken } }),
      ).rejects.toMatchObject({ code: 'link_used' });
    });

    test('an invitation link works once', async () => {
      const { api, token } = await createTeamWithCoach(connectServer());

      await expect(
        api.sendRequest('post', '/invitations/preview', { body: { token } }),
      ).rejects.toMatchObject({ code: 'invitation_used' });
    });

    test("a transfer makes a family's owner a caregiver", async () => {
      const { api, team_id, profile_id } =
        await createTeamWithCoach(connectServer());

      await api.sendRequest('put', '/teams/{team_id}/owner', {
        path: { team_id },
        body: { profile_id },
      });

      const { rows } = await fetchSyncPage(api);
      expect(rows.memberships.map(({ role }) => role).sort()).toEqual([
        'caregiver',
        'owner',
      ]);
    });

    test('a paired device receives only its consumer', async () => {
      const { api, config, consumer } =
        await createTeamWithItem(connectServer());
      const otherConsumer = { ...consumer, id: generateId() };
      await sendEntries(api, [
        buildEntry(buildCreate('consumers', otherConsumer, otherConsumer)),
      ]);
      const { code } = await api.sendRequest('post', '/pairing', {
        body: { consumer_id: consumer.id },
      });
      const { token } = await api.sendRequest('post', '/pairing/redeem', {
        body: { code, installation_id: generateId(), device_name: 'Phone' },
      });

      const { rows } = await fetchSyncPage(
        createApiClient(config, async () => token),
      );

      expect(rows.consumers).toMatchObject([{ id: consumer.id }]);
    });

    test('a replayed entry is a duplicate', async () => {
      const { api, item } = await createTeamWithItem(connectServer());
      const entry = buildEntry(
        buildUpdates('list_items', item, { daily_time: '08:00' })[0],
      );
      await sendEntries(api, [entry]);

      expect(await sendEntries(api, [entry])).toEqual(['duplicate']);
    });

    test('an older update is stale', async () => {
      const { api, item } = await createTeamWithItem(connectServer());
      const [change] = buildUpdates('list_items', item, {
        daily_time: '08:00',
      });

      expect(
        await sendEntries(api, [
          buildEntry(change, { updated_at: '2020-01-01T00:00:00.000Z' }),
        ]),
      ).toEqual(['stale']);
    });

    test('an update that replaces outdated steps is rejected', async () => {
      const { api, task } = await createTeamWithItem(connectServer());
      const entries = [1, 2].map(stepCount =>
        buildEntry(
          buildUpdates('tasks', task, {
            steps: task.steps.slice(0, stepCount),
          })[0],
          { replaced_steps: task.steps },
        ),
      );

      expect(await sendEntries(api, entries)).toEqual([
        'applied',
        'steps_changed',
      ]);
    });

    test('a second Done leaves one entry in the history', async () => {
      const { api, item } = await createTeamWithItem(connectServer());
      const completion = buildCompletion(item, {
        team_id: item.team_id,
        consumer_id: item.consumer_id,
      });
      const change = buildCreate('completions', completion, completion);
      await sendEntries(api, [buildEntry(change), buildEntry(change)]);

      const { entries } = await api.sendRequest('get', '/history', {
        query: { team_id: item.team_id },
      });

      expect(entries).toMatchObject([
        { id: completion.id, title: 'Brush teeth' },
      ]);
    });

    test('a long poll returns a later change', async () => {
      const { api, item } = await createTeamWithItem(connectServer());
      const { cursor } = await fetchSyncPage(api);
      const response = fetchSyncPage(api, cursor, { timeoutSeconds: 10 });

      await sendEntries(api, [
        buildEntry(
          buildUpdates('list_items', item, { daily_time: '08:00' })[0],
        ),
      ]);

      expect((await response).rows.list_items).toMatchObject([
        { daily_time: '08:00' },
      ]);
    });
  });
}
