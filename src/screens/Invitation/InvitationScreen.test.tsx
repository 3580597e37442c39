import { act, screen, waitFor } from '@testing-library/react-native';
import { buildTeam, PROFILE } from '../../../test/factories';
import { putInvitation } from '../../../test/inMemoryServer/teamRoutes';
import {
  advanceTime,
  pressButton,
  renderCaregiverApp,
  renderConsumerApp,
  renderSignedOutApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';
import { createTestServer } from '../../../test/testPhones';
import { enterCaregiverMode } from '../../redux/slices/modeSlice';

const CREW = buildTeam({ id: 'crew', name: 'Night crew' });
const NEW_EMAIL = 'priya@example.com';

function inviteToCrew(server, fields) {
  server.putRows('teams', [CREW]);
  return putInvitation(server, {
    team_id: CREW.id,
    email: NEW_EMAIL,
    ...fields,
  });
}

async function openLink(adapters, url) {
  await act(async () => adapters.links.emitEvent(url));
  await advanceTime(0);
}

function openInvitation({ server, adapters }, fields = {}) {
  return openLink(
    adapters,
    `steplark://invitation?token=${inviteToCrew(server, fields).id}`,
  );
}

async function renderNewPhone() {
  const server = createTestServer();
  return { server, ...(await renderSignedOutApp(server)) };
}

async function enterSignInCode(server) {
  await typeText('Code from the e-mail', server.signInLinks.at(-1).code);
  await pressButton('Sign in');
}

function findCrewHome() {
  return screen.findByRole('button', { name: 'Night crew, switch team' });
}

test('an invitee without an account types a name and joins the team', async () => {
  await openInvitation(await renderNewPhone());

  await typeText('Your name', 'Priya');
  await pressButton('Join');

  expect(await findCrewHome()).toBeOnTheScreen();
});

test('a signed-in invitee joins with one tap', async () => {
  await openInvitation(await renderCaregiverApp(), { email: PROFILE.email });

  await pressButton('Join');

  expect(await findCrewHome()).toBeOnTheScreen();
});

test.each([
  ['code', ({ server }) => enterSignInCode(server)],
  [
    'link',
    ({ server, adapters }) =>
      openLink(
        adapters,
        `steplark://sign-in?token=${server.signInLinks.at(-1).token}`,
      ),
  ],
])(
  'a signed-out invitee with an account signs in by %s and joins',
  async (_proof, signIn) => {
    const app = await renderNewPhone();
    await openInvitation(app, { email: PROFILE.email });

    await pressButton('Send me a sign-in link');
    await signIn(app);
    await pressButton('Join');

    expect(await findCrewHome()).toBeOnTheScreen();
  },
);

test('an invitee whose app restarts finds the invitation after signing in', async () => {
  const app = await renderNewPhone();
  await openInvitation(app);
  await restartApp(app.adapters);

  await typeText('E-mail address', NEW_EMAIL);
  await pressButton('Send me a sign-in link');
  await enterSignInCode(app.server);
  await pressButton('Join');

  expect(await findCrewHome()).toBeOnTheScreen();
});

test('an invitation that arrived in the background can be declined', async () => {
  const { server, adapters } = await renderCaregiverApp();
  inviteToCrew(server, { email: PROFILE.email });
  await act(async () => adapters.appState.emitEvent(true));

  await pressButton('Decline');
  await pressButton('Decline invitation');

  await waitFor(() => expect(screen.queryByText('Night crew')).toBeNull());
});

test.each([
  ['This invitation has expired', { expires_at: '2027-01-01T00:00:00.000Z' }],
  ['This invitation was already used', { status: 'used' }],
  ['This invitation was cancelled', { status: 'cancelled' }],
])('the screen says "%s"', async (title, fields) => {
  await openInvitation(await renderNewPhone(), fields);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a link for another address offers no way to replace the account', async () => {
  await openInvitation(await renderCaregiverApp());

  expect(
    await screen.findByText(/signed in as sam@example.com/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
});

test('a link leaves Talking Pictures on screen', async () => {
  await openInvitation(await renderConsumerApp());

  expect(screen.getByText('Nothing to do right now')).toBeOnTheScreen();
});

test('caregiver mode on a paired phone refuses a link', async () => {
  const app = await renderConsumerApp();
  await act(async () => app.store.dispatch(enterCaregiverMode(Date.now())));

  await openInvitation(app);

  expect(
    await screen.findByText(/Open the invitation on your own phone/),
  ).toBeOnTheScreen();
});
