import { fetchLatestMessage, getLinkToken } from '../../dev/demo/inboxClient';
import { buildCreate } from '../../src/domain/changes';
import { generateId } from '../../src/domain/ids';
import { createApiClient } from '../../src/services/api/apiClient';
import { buildConsumer, buildListItem, buildTask } from '../../test/factories';
import { InMemoryServer } from '../../test/inMemoryServer/InMemoryServer';
import { environment } from './environment';
import { generateEmail } from './teams';

export const SERVERS = {
  'real server': () => ({
    config: { url: environment.apiUrl },
    readLinkToken: async email =>
      getLinkToken(await fetchLatestMessage(environment.inboxUrl, email)),
  }),
  'in-memory server': () => {
    const server = new InMemoryServer();
    return {
      config: { url: '', transport: server.transport },
      readLinkToken: email =>
        server.signInLinks.find(link => link.email === email)?.token ??
        [...server.invitations.keys()].at(-1),
    };
  },
};

export function buildEntry(change, fields = {}) {
  return {
    ...change,
    id: generateId(),
    updated_at: new Date().toISOString(),
    ...fields,
  };
}

export async function sendEntries(api, entries) {
  const { results } = await api.sendRequest('post', '/outbox', {
    body: { installation_id: generateId(), entries },
  });
  return results.map(result => result.error_code ?? result.status);
}

export async function createTeamWithItem({ config, readLinkToken }) {
  const email = generateEmail();
  const anonymousApi = createApiClient(config, async () => null);
  await anonymousApi.sendRequest('post', '/auth/link', { body: { email } });
  const linkToken = await readLinkToken(email);
  const { token } = await anonymousApi.sendRequest('post', '/auth/verify', {
    body: { token: linkToken },
  });
  const api = createApiClient(config, async () => token);

  const team_id = generateId();
  await api.sendRequest('post', '/teams', {
    body: { id: team_id, name: 'Team', kind: 'family' },
  });
  const consumer = buildConsumer({ id: generateId(), team_id });
  const task = buildTask('brush-teeth', {
    id: generateId(),
    team_id,
    source: 'custom',
  });
  const item = buildListItem({
    team_id,
    consumer_id: consumer.id,
    task_id: task.id,
  });
  const rows = { consumers: consumer, tasks: task, list_items: item };
  await sendEntries(
    api,
    Object.entries(rows).map(([table, row]) =>
      buildEntry(buildCreate(table, row, row)),
    ),
  );
  return { api, config, linkToken, consumer, task, item };
}

export async function createTeamWithCoach(server) {
  const { api, item } = await createTeamWithItem(server);
  const { team_id } = item;
  const email = generateEmail();
  await api.sendRequest('post', '/teams/{team_id}/invitations', {
    path: { team_id },
    body: { email, role: 'coach' },
  });
  const token = await server.readLinkToken(email);
  const { profile } = await api.sendRequest('post', '/invitations/sign-up', {
    body: { token, display_name: 'Priya' },
  });
  return { api, token, team_id, profile_id: profile.id };
}
