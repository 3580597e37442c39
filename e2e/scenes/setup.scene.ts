import { requestPairingCode } from '../../dev/demo/apiCaller';
import { fetchLatestMessage } from '../../dev/demo/inboxClient';
import { pressButton, setSwitches } from '../support/actions';
import { environment } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  createTestPerson,
  createTestTeam,
  generateEmail,
} from '../support/teams';
import { captureScreen } from './captureScreen';

test('signing in and pairing', async ({ openPhone }) => {
  const page = await openPhone();
  const email = generateEmail();
  await captureScreen(page, 'setup-sign-in');
  await page.getByLabel('E-mail address').fill('sam@example');
  await pressButton(page, 'Send me a sign-in link');
  await captureScreen(page, 'setup-sign-in-error');
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send me a sign-in link');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'setup-check-email');
  await page.getByLabel('Code from the e-mail').fill('123');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'setup-check-email-error');
  const message = await fetchLatestMessage(environment.inboxUrl, email);
  await page
    .getByLabel('Code from the e-mail')
    .fill(message.text.match(/\d{4} \d{4}/)[0]);
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Who is it for?')).toBeVisible();
  await captureScreen(page, 'setup-role-choice');
  await pressButton(page, /^Support others/);
  await page.getByLabel('Team name').fill('Our family');
  await page.getByLabel('Your name').fill('Dana');
  await captureScreen(page, 'setup-new-team');
  await pressButton(page, 'Create team');
  await pressButton(page, 'Add person');
  await page.getByLabel('Name').fill('Sam');
  await page.getByLabel('Caregiver PIN').fill('2580');
  await captureScreen(page, 'setup-add-person');
  await pressButton(page, 'Save');
  await pressButton(page, 'Pair a phone');
  const code = await page.getByText(/^\d{3} \d{3}$/).innerText();
  await captureScreen(page, 'setup-pairing-code');

  const personPhone = await openPhone();
  await pressButton(personPhone, /^I have a pairing code/);
  await personPhone.getByLabel('Pairing code').fill(code.slice(0, 3));
  await captureScreen(personPhone, 'setup-pairing');
  await personPhone.getByLabel('Pairing code').fill(code);
  await expect(personPhone.getByText('Turn on alerts for Sam')).toBeVisible();
  await captureScreen(personPhone, 'setup-alerts');
});

test('the first sync and alert permissions', async ({ openPhone }) => {
  const person = await createTestPerson(await createTestTeam());
  const page = await openPhone();
  // The request stays pending until the scene aborts it.
  const syncRoutes = [];
  await page.route(/\/sync\b/, route => syncRoutes.push(route));
  await page.evaluate(
    code => window.phone.pairPhone(code),
    await requestPairingCode(person.team.owner, person.id),
  );
  await expect.poll(() => syncRoutes.length).toBeGreaterThan(0);
  await captureScreen(page, 'setup-first-sync');
  await setSwitches(page, { isRefusing: true, deniesExactAlarms: true });
  await Promise.all(syncRoutes.map(route => route.abort()));
  await page.unrouteAll();
  await page.getByText("Couldn't finish setting up").waitFor();
  await captureScreen(page, 'setup-first-sync-error');
  await setSwitches(page, { isRefusing: false });
  await page.reload();
  await pressButton(page, 'Turn on alerts');
  await captureScreen(page, 'setup-alerts-exact');
  await pressButton(page, 'Open settings');
  await captureScreen(page, 'setup-alerts-ready');
});

test('storage that cannot be read', async ({ openPhone }) => {
  const page = await openPhone();
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...parameters) {
      // The preview itself needs its file database.
      if (!this.name.endsWith('-files')) {
        throw new Error('injected storage error');
      }
      return transaction.apply(this, parameters);
    };
  });
  await page.reload();
  await page.getByText("Steplark couldn't open").waitFor();
  await captureScreen(page, 'startup-error');
});
