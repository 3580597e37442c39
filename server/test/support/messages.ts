import { buildCreate } from './entries.js';
import { uploadFixture } from './media.js';

export function buildMessageEntry(fields = {}) {
  return buildCreate('messages', {
    body: 'The bus is late',
    attachment: null,
    ...fields,
  });
}

export function buildResourceEntry(fields = {}) {
  return buildCreate('resources', {
    title: 'Pharmacy',
    note: '',
    file: null,
    ...fields,
  });
}

export function sendMessages(client, messageCount) {
  return client.sendEntries(
    Array.from({ length: messageCount }, () => buildMessageEntry()),
  );
}

export function requestMessages(client, query = {}) {
  return client.api
    .get('/messages')
    .query({ team_id: client.teamId, ...query });
}

export async function uploadAttachment(client) {
  return {
    ref: await uploadFixture(client),
    kind: 'picture',
    name: 'photo.jpg',
    byte_count: 1000,
    duration_seconds: null,
  };
}
