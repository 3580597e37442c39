import { sendBatch } from '../support/clients.js';
import {
  ACCOUNTS,
  CONSUMER_READERS,
  DEVICES,
  EDITORS,
  EVERYONE,
  MEMBERS,
  NOBODY,
} from './fixture.js';

const PUBLIC_PATHS = [
  '/health',
  '/ready',
  '/.well-known/apple-app-site-association',
  '/.well-known/assetlinks.json',
];

function buildSyncRule(action, allowed, getText) {
  return {
    action,
    allowed,
    send: ({ api }) => api.get('/sync'),
    isGranted: (response, fixture) => response.text.includes(getText(fixture)),
  };
}

export const DATA_RULES = {
  ...Object.fromEntries(
    PUBLIC_PATHS.map(path => [
      `get ${path}`,
      [
        {
          action: 'read it',
          allowed: EVERYONE,
          send: ({ api }) => api.get(path),
        },
      ],
    ]),
  ),
  'get /sync': [
    ...[
      'consumer',
      'item',
      'absence',
      'completion',
      'exception',
      'deviceTask',
    ].map(name =>
      buildSyncRule(
        `read the ${name}`,
        CONSUMER_READERS,
        fixture => fixture[name].id,
      ),
    ),
    buildSyncRule(
      'read the task',
      CONSUMER_READERS,
      ({ item }) => item.task_id,
    ),
    buildSyncRule(
      'read the device',
      CONSUMER_READERS,
      ({ device }) => device.deviceId,
    ),
    buildSyncRule('read a message', MEMBERS, ({ message }) => message.id),
    buildSyncRule('read a resource', MEMBERS, ({ resource }) => resource.id),
    buildSyncRule('read a member', MEMBERS, ({ owner }) => owner.profile.email),
    buildSyncRule(
      'read a pin_hash',
      [...EDITORS, ...DEVICES],
      ({ consumer }) => consumer.pin_hash,
    ),
    buildSyncRule(
      'read another team',
      NOBODY,
      ({ foreignTeam }) => foreignTeam.teamId,
    ),
  ],
  'post /outbox': [
    {
      action: 'send a batch',
      allowed: [...ACCOUNTS, ...DEVICES],
      send: caller => sendBatch(caller, []),
    },
  ],
  'get /history': [
    {
      action: "read the team's history",
      allowed: MEMBERS,
      send: ({ api }, { teamId }) =>
        api.get('/history').query({ team_id: teamId }),
    },
    {
      action: "read the consumer's history",
      allowed: CONSUMER_READERS,
      send: ({ api }, { teamId, consumer }) =>
        api
          .get('/history')
          .query({ team_id: teamId, consumer_id: consumer.id }),
    },
    {
      action: "read the history of another team's consumer",
      allowed: NOBODY,
      send: ({ api }, { teamId, foreignTeam }) =>
        api
          .get('/history')
          .query({ team_id: teamId, consumer_id: foreignTeam.consumer.id }),
      isGranted: ({ body }) => body.entries.length > 0,
    },
  ],
};
