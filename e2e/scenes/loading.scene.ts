import { requestSignInMessage } from '../../dev/demo/apiCaller';
import { sendInvitation } from '../../dev/demo/members';
import { createMessages } from '../../dev/demo/messages';
import {
  getVisibleText,
  openList,
  openTab,
  pressButton,
} from '../support/actions';
import { openNewTask } from '../support/editor';
import { environment } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openMessageLink } from '../support/members';
import { VIDEO_PLAN } from '../support/messages';
import { createPersonSince } from '../support/reports';
import {
  createTestPerson,
  createTestTeam,
  generateEmail,
} from '../support/teams';
import { captureScreen } from './captureScreen';

/** Requests whose URL matches `urlPattern` stay pending, because the handler never responds. */
function suspendRequests(page, urlPattern) {
  return page.route(urlPattern, () => {});
}

/** Presses a button that opens the file picker, and leaves the picker pending. */
function openFilePicker(page, buttonName) {
  return Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
}

async function captureLoadingState(page, label, name) {
  await getVisibleText(page, label).waitFor();
  await captureScreen(page, `loading-${name}`);
}

test('loading a link', async ({ openPhone }) => {
  const team = await createTestTeam();
  const email = generateEmail();
  const page = await openPhone();
  await suspendRequests(page, /\/(invitations\/preview|auth\/verify)$/);
  await openMessageLink(
    page,
    await sendInvitation(environment, team.owner, team.id, {
      email,
      role: 'caregiver',
    }),
  );
  await captureLoadingState(page, 'Opening the invitation…', 'invitation');
  await pressButton(page, 'Back');
  await openMessageLink(page, await requestSignInMessage(environment, email));
  await captureLoadingState(page, 'Signing you in…', 'sign-in');
});

test('loading server data', async ({ openSignedInPhone }) => {
  const person = await createTestPerson(await createTestTeam());
  const page = await openSignedInPhone(person.team.email);
  await suspendRequests(
    page,
    /\/(history|pairing|missed-item-subscriptions)(\?|$)/,
  );
  await openList(page, 'Maya');
  await pressButton(page, 'History');
  await captureLoadingState(page, 'Loading history…', 'history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Pair a phone');
  await captureLoadingState(page, 'Getting a code…', 'pairing-code');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Missed-item e-mails/);
  await captureLoadingState(page, 'Loading…', 'missed-items');
});

test('loading more history and an export', async ({ openSignedInPhone }) => {
  // 55 completions exceed the history's page size of 50.
  const dayOffsets = Array.from({ length: 11 }, (_, index) => index + 1);
  const { team, completeItems } = await createPersonSince(dayOffsets.length);
  await completeItems(5, dayOffsets);
  const page = await openSignedInPhone(team.email);
  await suspendRequests(page, /\/history(\/csv|\?.*cursor=)/);
  await pressButton(page, 'History');
  await getVisibleText(page, 'Clock in').first().hover();
  const spinnerLabel = page.getByText('Loading more…');
  // The virtualized list renders further rows after each scroll.
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(spinnerLabel).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ timeout: 20_000 });
  await captureScreen(page, 'loading-history-next-page', {
    scrollTarget: spinnerLabel,
  });
  await pressButton(page, 'Share the history');
  await pressButton(page, /CSV/);
  await captureLoadingState(page, 'Making the file…', 'export');
});

test('loading media', async ({ openSignedInPhone }) => {
  const team = await createTestTeam();
  const page = await openSignedInPhone(team.email);
  await suspendRequests(page, /\/api\/media\//);
  await createMessages(team.owner, team.id, [{ body: '', file: VIDEO_PLAN }]);
  await openTab(page, 'Messages');
  await pressButton(page, /^Open video/);
  await captureLoadingState(page, /^Downloading · /, 'attachment-download');
  await pressButton(page, 'Back');
  await pressButton(page, 'Attach a file');
  await openFilePicker(page, 'Choose a photo');
  await captureLoadingState(page, 'Getting the file ready…', 'attachment');
  await page.keyboard.press('Escape');
  await openNewTask(page);
  await pressButton(page, 'Choose picture');
  await openFilePicker(page, 'Photo library');
  await captureLoadingState(page, 'Getting the picture…', 'task-picture');
});

test('loading alert permissions', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone((await createTestTeam()).email);
  await getVisibleText(page, 'Who do you support?').waitFor();
  // The app reads the permissions at start-up, right after the preview assigns `window.phone`.
  await page.addInitScript(() => {
    let phone;
    Object.defineProperty(window, 'phone', {
      get: () => phone,
      set(controls) {
        phone = controls;
        phone.services.adapters.notifications.getPermissions = () =>
          new Promise(() => {});
      },
    });
  });
  await page.reload();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Notification check/);
  await captureLoadingState(page, 'Checking…', 'notification-check');
});
