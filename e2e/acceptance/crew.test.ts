import { sendChanges } from '../../dev/demo/apiCaller';
import { buildCompletionChange } from '../../dev/demo/rows';
import { DAY_MS, getLocalDateTime } from '../../src/domain/time';
import {
  getCard,
  getVisibleText,
  openList,
  openTab,
  pressButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createTestPerson, createTestTeam } from '../support/teams';

test("acceptance check 9: a reassigned item joins the other person's list and its history stays", async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam('work');
  const daniel = await createTestPerson(team, [{ key: 'sweep-the-floor' }], {
    display_name: 'Daniel',
  });
  const rosa = await createTestPerson(team, [], { display_name: 'Rosa' });
  const completionTime = Date.now() - DAY_MS;
  await sendChanges(team.owner, [
    buildCompletionChange(team.owner, daniel.items[0], {
      local_date: getLocalDateTime(completionTime, daniel.timezone).date,
      completed_at: new Date(completionTime).toISOString(),
    }),
  ]);
  const danielPhone = await openPairedPhone(daniel);
  const rosaPhone = await openPairedPhone(rosa);
  const coachPhone = await openSignedInPhone(team.email);
  await expect(getCard(danielPhone, 'Sweep the floor')).toBeVisible();

  await openTab(coachPhone, /Team|Crew/);
  await coachPhone.getByRole('checkbox', { name: 'Sweep the floor' }).click();
  await pressButton(coachPhone, 'Move 1');
  await coachPhone.getByRole('radio', { name: /^Rosa/ }).click();
  await coachPhone.getByRole('radio', { name: 'From now on' }).click();
  await pressButton(coachPhone, 'Move to Rosa');

  await expect(getCard(rosaPhone, 'Sweep the floor')).toBeVisible();
  await expect(danielPhone.getByText('Nothing to do right now')).toBeVisible();
  await expect(
    coachPhone.getByText('The change has reached Daniel and Rosa.'),
  ).toBeVisible();
  await openTab(coachPhone, 'Home');
  await openList(coachPhone, 'Daniel');
  await pressButton(coachPhone, 'History');
  await expect(getVisibleText(coachPhone, /^Sweep the floor$/)).toHaveCount(1);
});
