import { requestSignInMessage } from '../../dev/demo/apiCaller';
import { findLink } from '../../dev/demo/inboxClient';
import { sendInvitation } from '../../dev/demo/members';
import { environment } from '../support/environment';
import { test } from '../support/fixtures';
import { createTestTeam, generateEmail } from '../support/teams';
import { captureScreen } from './captureScreen';

async function captureMessage(page, message, name) {
  await page.setContent(message.html);
  await captureScreen(page, `mail-${name}`);
  await page.goto(findLink(message));
  await captureScreen(page, `mail-${name}-page`);
}

test('the sign-in e-mail and its landing page', async ({ page }) => {
  const message = await requestSignInMessage(environment, generateEmail());
  await captureMessage(page, message, 'sign-in');
});

test('the invitation e-mail and its landing page', async ({ page }) => {
  const team = await createTestTeam();
  await team.owner.sendRequest('patch', '/account', {
    body: { display_name: 'Dana Okafor' },
  });
  const message = await sendInvitation(environment, team.owner, team.id, {
    email: generateEmail(),
    role: 'caregiver',
  });
  await captureMessage(page, message, 'invitation');
  await page.goto(findLink(message).slice(0, -1));
  await captureScreen(page, 'mail-invitation-page-invalid');
});

// The server sends this e-mail 30 minutes after the due time, so the scene renders it directly.
test('the missed-item e-mail', async ({ page }) => {
  const { renderHtml } = await import('../../server/src/mail/template.js');
  const { buildMissedItemMail } =
    await import('../../server/src/missedItems/content.js');
  const now = new Date('2027-01-12T14:30:00Z');
  const subscription = {
    consumer_name: 'Walter',
    team_name: 'Our family',
    timezone: 'America/Chicago',
    last_sync_at: now.toISOString(),
  };
  const item = {
    title: 'Take medicine',
    due_at: new Date('2027-01-12T14:00:00Z'),
  };
  await page.setContent(
    renderHtml(buildMissedItemMail(subscription, [item], now)),
  );
  await captureScreen(page, 'mail-missed-item');
});
