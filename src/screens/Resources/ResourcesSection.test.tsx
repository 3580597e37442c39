import { screen } from '@testing-library/react-native';
import {
  buildMembership,
  buildResource,
  START_TIME,
} from '../../../test/factories';
import { setNextPickedFile } from '../../../test/media';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';
import { MEGABYTE } from '../../constants/limits';
import { searchResources } from './resourceSearch';

const PHARMACY = buildResource({ note: 'Call (312) 555-0142' });
const DOCTOR = buildResource({ title: 'Dr. Peña' });

async function renderResources(rows = {}) {
  const app = await renderCaregiverApp({
    resources: [PHARMACY, DOCTOR],
    ...rows,
  });
  await pressControl('tab', 'Team');
  await pressControl('radio', 'Resources');
  return app;
}

test.each([
  ['pena', DOCTOR],
  ['pharm call', PHARMACY],
  ['3125550142', PHARMACY],
  ['555-0142', PHARMACY],
])('the query %j finds one resource', (query, expectedResource) => {
  expect(searchResources([PHARMACY, DOCTOR], query)).toEqual([
    expectedResource,
  ]);
});

test('a phone number opens the dialer', async () => {
  const { adapters } = await renderResources();

  await pressControl('link', '(312) 555-0142');

  expect(adapters.links.openUrl).toHaveBeenCalledWith('tel:+13125550142');
});

test('sharing sends the title and the note', async () => {
  const { adapters } = await renderResources();

  await pressButton('Options for Pharmacy');
  await pressButton('Share the text');

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    'Pharmacy\nCall (312) 555-0142',
  );
});

test('a viewer cannot add, edit or delete', async () => {
  await renderResources({ memberships: [buildMembership({ role: 'viewer' })] });
  expect(screen.queryByLabelText('Add a resource')).toBeNull();

  await pressButton('Options for Pharmacy');

  expect(screen.queryByText(/^(Edit|Delete resource)$/)).toBeNull();
});

test('an oversized document names the limit and keeps the typed title', async () => {
  const { adapters } = await renderResources();
  await pressButton('Add a resource');
  await typeText('Title', 'Care plan');
  setNextPickedFile(adapters, 'plan.txt', Buffer.alloc(25 * MEGABYTE + 1, 'a'));

  await pressButton('Attach a file');
  await pressButton(/^Choose a document/);

  expect(
    await screen.findByText('This document is 26 MB. The limit is 25 MB.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Care plan');
});

test.each([
  [
    'keeps a concurrent change of the title',
    { title: 'Drugstore' },
    'Drugstore',
  ],
  [
    'revives a concurrently deleted resource',
    { deleted_at: START_TIME },
    'Pharmacy',
  ],
])('saving a note %s', async (_name, remoteFields, expectedTitle) => {
  const { server } = await renderResources({ resources: [PHARMACY] });
  await pressButton('Options for Pharmacy');
  await pressButton('Edit');
  await typeText('Note', 'Open until 9');
  server.putRows('resources', [{ ...PHARMACY, ...remoteFields }]);
  await advanceTime(1000);

  await pressButton('Save');

  expect(server.listLiveRows('resources')).toMatchObject([
    { title: expectedTitle, note: 'Open until 9' },
  ]);
});
