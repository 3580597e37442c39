import { openList, setSwitches } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createCustomItem, uploadFixture } from '../support/media';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureConsumerScreen, captureScreen } from './captureScreen';

test('a full disk', async ({ openPairedPhone, openSignedInPhone }) => {
  const person = await createTestPerson(await createTestTeam());
  const personPage = await openPairedPhone(person);
  const page = await openSignedInPhone(person.team.email);
  await setSwitches(personPage, { isStorageFull: true });
  await setSwitches(page, { isStorageFull: true });
  await createCustomItem(person, {
    title: 'Feed the cat',
    image_ref: await uploadFixture(person.team, 'photo.jpg', 'picture'),
  });

  await expect(page.getByText(/phone is too full/)).toBeVisible();
  await captureScreen(page, 'media-full-remote');
  await openList(page, 'Maya');
  await captureScreen(page, 'media-full-local');
  await setSwitches(personPage, { isStorageFull: false });
  await captureConsumerScreen(personPage, 'media-photo-card');
});
