import { expect, test } from 'vitest';
import { createPairedTeam, createTeamOwner } from '../support/clients.js';
import { buildCompletionEntry } from '../support/entries.js';
import { requestInvitation } from '../support/members.js';
import { createSubscribedTeam, runJobAt } from '../support/missedItems.js';
import { sentMails } from '../support/testServer.js';
import { injectDeadlock } from './triggers.js';

const DEADLINE = '2027-01-12T10:30-06:00';

test('an Outbox batch applies after a deadlock', async () => {
  const { device, item } = await createPairedTeam();
  await injectDeadlock('completions');

  const result = await device.sendEntry(buildCompletionEntry(item));

  expect(result.status).toBe('applied');
});

test('a deadlock does not repeat an invitation e-mail', async () => {
  const owner = await createTeamOwner();
  await injectDeadlock('invitations');
  sentMails.length = 0;

  await requestInvitation(owner).expect(204);

  expect(sentMails).toHaveLength(1);
});

test('a deadlock does not repeat a missed-item e-mail', async () => {
  await createSubscribedTeam();
  await injectDeadlock('missed_item_deliveries');

  const mails = [...(await runJobAt(DEADLINE)), ...(await runJobAt(DEADLINE))];

  expect(mails).toHaveLength(1);
});

test("a deadlock does not delay another subscriber's missed-item e-mail", async () => {
  await createSubscribedTeam();
  await createSubscribedTeam();
  await injectDeadlock('missed_item_deliveries');

  expect(await runJobAt(DEADLINE)).toHaveLength(1);
});
