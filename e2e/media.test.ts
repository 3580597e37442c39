import {
  expectAudio,
  getCard,
  setSwitches,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createCustomItem,
  uploadFixture,
  waitForStoredFiles,
} from './support/media';
import { createTestPerson, createTestTeam } from './support/teams';

async function createPhotoItem(person) {
  await createCustomItem(person, {
    title: 'Feed the cat',
    image_ref: await uploadFixture(person.team, 'photo.jpg', 'picture'),
    audio_ref: await uploadFixture(person.team, 'voice.m4a', 'audio'),
  });
}

test('a photo and an unplayed recording work offline after a restart', async ({
  openPairedPhone,
}) => {
  const person = await createTestPerson(await createTestTeam());
  await createPhotoItem(person);
  const page = await openPairedPhone(person);
  await waitForStoredFiles(page, 2);

  await setSwitches(page, { isOffline: true });
  await page.reload();
  await tapButton(page, 'Listen: Feed the cat');

  await expectAudio(page, /^blob:/);
  await expect(getCard(page, 'Feed the cat').locator('img')).toHaveJSProperty(
    'naturalHeight',
    1080,
  );
});

test("a full disk shows on the person's card", async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const person = await createTestPerson(await createTestTeam());
  await setSwitches(await openPairedPhone(person), { isStorageFull: true });

  await createPhotoItem(person);

  const page = await openSignedInPhone(person.team.email);
  await expect(page.getByText(/Maya's phone is too full/)).toBeVisible();
  await expect(page.getByText(/not on the phone yet/)).toBeVisible();
});
