import { createMessages } from '../dev/demo/messages';
import {
  getButton,
  openTab,
  pressButton,
  pressDownloadButton,
  setSwitches,
} from './support/actions';
import { expect, test as base } from './support/fixtures';
import {
  attachFile,
  createNamedMember,
  PICTURE_PLAN,
  sendMessage,
  VIDEO_PLAN,
} from './support/messages';
import { createTestTeam } from './support/teams';

const test = base.extend({
  async thread({ openSignedInPhone }, use) {
    const team = await createTestTeam();
    const member = await createNamedMember(team, 'Marcus');
    const page = await openSignedInPhone(team.email);
    await openTab(page, 'Messages');
    await use({ team, member, page });
  },
});

test('a message arrives live with a badge', async ({
  thread: { member, page },
  openSignedInPhone,
}) => {
  const memberPage = await openSignedInPhone(member.email);

  await sendMessage(page, '<b>Bus</b> is late');
  await openTab(memberPage, 'Messages, 1 new');

  await expect(memberPage.getByText('<b>Bus</b> is late')).toBeVisible();
});

test('a deleted message is removed from another phone', async ({
  thread: { member, page },
  openSignedInPhone,
}) => {
  const memberPage = await openSignedInPhone(member.email);
  await sendMessage(page, 'Bus is late');
  await openTab(memberPage, 'Messages, 1 new');
  await memberPage.getByText('Bus is late').waitFor();

  await pressButton(page, /^You, Sent/);
  await pressButton(page, 'Delete message');
  await pressButton(page, 'Delete');

  await expect(memberPage.getByText('No messages yet')).toBeVisible();
});

test('a picture sent offline survives a restart and opens on another phone', async ({
  thread: { member, page },
  openSignedInPhone,
}) => {
  await setSwitches(page, { isOffline: true });
  await attachFile(page, 'Choose a photo', PICTURE_PLAN.filePath);
  await pressButton(page, 'Send');
  await expect(getButton(page, /^You, Waiting/)).toBeVisible();
  await page.reload();
  await openTab(page, 'Messages');
  await setSwitches(page, { isOffline: false });

  const memberPage = await openSignedInPhone(member.email);
  await openTab(memberPage, 'Messages');
  await pressButton(memberPage, 'Open picture photo.jpg');

  expect(
    (await pressDownloadButton(memberPage, 'Share')).suggestedFilename(),
  ).toBe('photo.jpg');
});

test("a deleted account's messages are removed from another member's phone", async ({
  thread: { team, member, page },
}) => {
  await createMessages(member, team.id, [
    { body: 'From this morning', file: PICTURE_PLAN },
  ]);
  await expect(page.getByText('From this morning')).toBeVisible();

  await member.sendRequest('delete', '/account', {});

  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('a video plays in the viewer', async ({
  thread: { team, member, page },
}) => {
  await createMessages(member, team.id, [{ body: '', file: VIDEO_PLAN }]);

  await pressButton(page, 'Open video Making tea.mp4');

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});

test('after 210 messages offline, scrolling shows every message', async ({
  thread: { team, member, page },
}) => {
  const bodies = Array.from({ length: 211 }, (_, index) => `Note ${index}`);
  await sendMessage(page, bodies[0]);
  await expect(getButton(page, /^You, Sent/)).toBeVisible();
  await setSwitches(page, { isOffline: true });
  await createMessages(
    member,
    team.id,
    bodies.slice(1).map(body => ({ body })),
  );
  await setSwitches(page, { isOffline: false });
  await page.getByText('Note 210').hover();

  const renderedBodies = new Set();
  await expect
    .poll(
      async () => {
        (await page.getByText(/^Note \d+$/).allTextContents()).forEach(body =>
          renderedBodies.add(body),
        );
        await page.mouse.wheel(0, -1500);
        return renderedBodies.size;
      },
      { intervals: [100], timeout: 45_000 },
    )
    .toBe(bodies.length);
});
