import {
  requestPairingCode,
  requestSignInMessage,
  signInCaller,
} from '../dev/demo/apiCaller';
import { createTeam } from '../dev/demo/rows';
import { addDays, getTimestamp } from '../src/domain/time';
import {
  getButton,
  getCard,
  openList,
  openTab,
  pressButton,
  setSwitches,
} from './support/actions';
import { expect } from './support/fixtures';
import { openMessageLink } from './support/members';
import { createTestPerson, generateEmail } from './support/teams';
import { test } from './support/timeline';

const PERSON_TIME_ZONE = 'America/New_York';
// Daylight saving starts on this week's Sunday.
const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] =
  Array.from({ length: 7 }, (_, index) => addDays('2027-03-08', index));
const MEDICINE = 'Take medicine';
const LUNCH = 'Eat lunch';
const WATER = 'Drink water';

test.use({ startTime: `${MONDAY}T07:00:00-05:00` });

/** Opens Maya's paired phone, and her caregiver's phone two time zones away. */
async function openPhones({ backend, openPhone }) {
  const email = generateEmail();
  const owner = await signInCaller(backend, email);
  const id = await createTeam(owner, { name: 'Test team', kind: 'family' });
  const person = await createTestPerson(
    { id, owner },
    [
      { key: 'take-medicine', daily_time: '09:00' },
      { key: 'eat-lunch', daily_time: '12:30' },
    ],
    { timezone: PERSON_TIME_ZONE },
  );

  const caregiverPhone = await openPhone({ timezoneId: 'America/Denver' });
  await openMessageLink(
    caregiverPhone,
    await requestSignInMessage(backend, email),
  );
  const personPhone = await openPhone({ timezoneId: PERSON_TIME_ZONE });
  await personPhone.evaluate(
    code => window.phone.pairPhone(code),
    await requestPairingCode(owner, person.id),
  );
  await pressButton(personPhone, 'Not now');
  return { caregiverPhone, personPhone };
}

test('the report and History match a week in which the phone was often offline', async ({
  timeline,
}) => {
  const { caregiverPhone, personPhone } = await openPhones(timeline);

  function advanceClocksTo(date, time) {
    return timeline.advanceClocksTo(
      getTimestamp({ date, time }, PERSON_TIME_ZONE),
    );
  }

  async function completeItem(date, time, title) {
    await advanceClocksTo(date, time);
    await pressButton(getCard(personPhone, title), 'Done');
    await expect(getCard(personPhone, title)).toBeHidden();
  }

  await completeItem(MONDAY, '09:00', MEDICINE);
  await completeItem(MONDAY, '12:30', LUNCH);

  await setSwitches(personPhone, { isOffline: true });
  await completeItem(TUESDAY, '09:45', MEDICINE);
  await completeItem(WEDNESDAY, '08:50', MEDICINE);
  await completeItem(WEDNESDAY, '13:15', LUNCH);

  await completeItem(THURSDAY, '08:55', MEDICINE);
  await openList(caregiverPhone, 'Maya');
  await pressButton(caregiverPhone, new RegExp(`^${LUNCH}`));
  await pressButton(caregiverPhone, 'Remove');
  // The offline phone still lists the removed item.
  await completeItem(THURSDAY, '12:20', LUNCH);

  await completeItem(FRIDAY, '08:40', MEDICINE);
  await pressButton(caregiverPhone, 'Add');
  await caregiverPhone.getByLabel('Search tasks').fill(WATER);
  await pressButton(caregiverPhone, `Add ${WATER}`);
  await setSwitches(personPhone, { isOffline: false });
  await completeItem(FRIDAY, '15:00', WATER);

  await advanceClocksTo(SATURDAY, '12:00');
  await completeItem(SUNDAY, '09:00', MEDICINE);
  await completeItem(SUNDAY, '23:30', WATER);

  await advanceClocksTo(addDays(SUNDAY, 2), '08:00');
  await pressButton(caregiverPhone, 'Done');
  await pressButton(caregiverPhone, 'Back');
  await openTab(caregiverPhone, 'Reports');
  await pressButton(caregiverPhone, /^Week of Mar 8/);

  // Five days of 100%, Tuesday's 50% and Saturday's 0%.
  await expect(
    caregiverPhone.getByLabel('Completed 79%. Average of 7 days'),
  ).toBeVisible();
  await expect(
    caregiverPhone.getByLabel('On time 64%. 7 of 11 items with a time'),
  ).toBeVisible();

  await pressButton(caregiverPhone, 'Back');
  await openTab(caregiverPhone, 'Home');
  await pressButton(caregiverPhone, 'History');

  await expect(caregiverPhone.getByRole('main')).toMatchAriaSnapshot(`
    - heading "Sun, Mar 14"
    - text: Drink water 11:30 PM (New York) Marked by Maya
    - text: Take medicine 9:00 AM (New York) Marked by Maya
    - heading "Fri, Mar 12"
    - text: Drink water 3:00 PM (New York) Marked by Maya
    - text: Take medicine 8:40 AM (New York) Marked by Maya
    - heading "Thu, Mar 11"
    - text: Eat lunch 12:20 PM (New York) Marked by Maya
    - text: Take medicine 8:55 AM (New York) Marked by Maya
    - heading "Wed, Mar 10"
    - text: Eat lunch 1:15 PM (New York) Marked by Maya Late
    - text: Take medicine 8:50 AM (New York) Marked by Maya
    - heading "Tue, Mar 9"
    - text: Take medicine 9:45 AM (New York) Marked by Maya Late
    - heading "Mon, Mar 8"
    - text: Eat lunch 12:30 PM (New York) Marked by Maya
    - text: Take medicine 9:00 AM (New York) Marked by Maya
  `);
  await expect(getButton(caregiverPhone, /^Remove /)).toHaveCount(11);
});
