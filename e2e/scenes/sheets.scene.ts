import { getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openPeopleSection } from '../support/members';
import { createNamedMember } from '../support/messages';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureScreen } from './captureScreen';

async function captureSheet(page, title, name) {
  const heading = getVisibleText(page, title).first();
  await heading.waitFor();
  await captureScreen(page, `sheet-${name}`);
  // The variants' resizes must not close the sheet.
  await expect(heading).toBeVisible();
  await page.keyboard.press('Escape');
}

test('option and confirmation sheets', async ({ openSignedInPhone }) => {
  const team = await createTestTeam();
  await createTestPerson(team);
  await createTestPerson(team, [], { display_name: 'Walter' });
  await createNamedMember(team, 'Marcus Hale');
  const page = await openSignedInPhone(team.email);
  await pressButton(page, 'Settings');
  await pressButton(page, /change your name$/);
  await captureSheet(page, /^Your name$/, 'own-name');
  await pressButton(page, /^Change PIN/);
  await captureSheet(page, 'Whose PIN?', 'pin-person');
  await pressButton(page, 'Back');
  await openTab(page, 'Library');
  await pressButton(page, 'All ages');
  await captureSheet(page, /^Age$/, 'library-age');
  await openTab(page, 'Reports');
  await pressButton(page, 'Choose the weeks');
  await captureSheet(page, 'How far back?', 'report-range');
  await openPeopleSection(page);
  await pressButton(page, /^Marcus/);
  await pressButton(page, /^Remove/);
  await captureSheet(page, 'Remove Marcus Hale?', 'remove-member');
});
