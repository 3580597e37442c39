import { buildDelete, buildUpdate } from '../support/entries.js';
import {
  buildMessageEntry,
  buildResourceEntry,
  requestMessages,
} from '../support/messages.js';
import { EDITORS, MEMBERS, OWNER } from './fixture.js';
import { buildRowRules } from './outboxRuleBuilders.js';

export const MESSAGE_ROUTE_RULES = {
  'get /messages': [
    {
      action: "read the team's messages",
      allowed: MEMBERS,
      send: caller => requestMessages(caller),
    },
  ],
};

export const MESSAGE_OUTBOX_RULES = {
  'create messages': [
    {
      action: 'send a message',
      allowed: EDITORS,
      buildEntry: () => buildMessageEntry(),
    },
  ],
  'delete messages': buildRowRules(
    "delete the owner's message",
    OWNER,
    ({ message }) => buildDelete('messages', message.id),
  ),
};

export const RESOURCE_OUTBOX_RULES = {
  'create resources': [
    {
      action: 'add a resource',
      allowed: EDITORS,
      buildEntry: () => buildResourceEntry(),
    },
    ...buildRowRules('overwrite a resource', EDITORS, ({ resource }) => ({
      ...buildResourceEntry(),
      row_id: resource.id,
    })),
  ],
  'update resources': buildRowRules(
    'edit a resource',
    EDITORS,
    ({ resource }) => buildUpdate('resources', resource.id, { title: 'Other' }),
  ),
  'delete resources': buildRowRules(
    'delete a resource',
    EDITORS,
    ({ resource }) => buildDelete('resources', resource.id),
  ),
};
