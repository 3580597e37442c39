import { DAY_MS } from '../../src/domain/time';
import { fetchSyncPage } from '../../src/services/sync/syncPages';
import {
  type ApiCaller,
  type BackendUrls,
  pairCaller,
  reportDeviceStatus,
  sendChanges,
  signInCaller,
} from './apiCaller';
import { buildDemoHistory, HISTORY_DAY_COUNT } from './demoHistory';
import type { DemoLogin } from './demoLogins';
import {
  DEMO_CREW,
  DEMO_FAMILY,
  type DemoPerson,
  type DemoTeam,
} from './demoTeams';
import { addMember } from './members';
import { createMessages, createResources } from './messages';
import { createConsumer, createItems, createTeam } from './rows';
import { createVideoTask } from './videoTask';

async function seedPerson(
  urls: BackendUrls,
  owner: ApiCaller,
  teamId: string,
  person: DemoPerson & { timezone: string },
): Promise<void> {
  const {
    items: itemPlans,
    hasAlertsOff,
    videoTaskPosition,
    ...fields
  } = person;
  const consumer = await createConsumer(owner, teamId, fields);
  // The installation id is the consumer's id, so that a preview phone can replace this device.
  const device = await pairCaller(urls, owner, consumer.id, consumer.id);
  const items = await createItems(
    device,
    consumer,
    itemPlans,
    new Date(Date.now() - HISTORY_DAY_COUNT * DAY_MS),
  );
  await sendChanges(device, buildDemoHistory(device, consumer, items));
  if (videoTaskPosition !== undefined) {
    await createVideoTask(owner, consumer, videoTaskPosition);
  }
  await reportDeviceStatus(device, { notifications_enabled: !hasAlertsOff });
}

async function setDisplayName(
  account: ApiCaller,
  login: DemoLogin,
): Promise<void> {
  await account.sendRequest('patch', '/account', {
    body: { display_name: login.displayName },
  });
}

async function seedTeam(
  urls: BackendUrls,
  owner: ApiCaller,
  team: DemoTeam,
  timezone: string,
): Promise<void> {
  const teamId = await createTeam(owner, team);
  await setDisplayName(owner, team.owner);

  const membersByLogin = new Map<DemoLogin, ApiCaller>();
  for (const { login, role } of team.members) {
    const member = await addMember(urls, owner, teamId, {
      email: login.email,
      role,
    });
    await setDisplayName(member, login);
    membersByLogin.set(login, member);
  }

  for (const { author, ...plan } of team.messages) {
    await createMessages(membersByLogin.get(author) ?? owner, teamId, [plan]);
  }
  await createResources(owner, teamId, team.resources);
  for (const person of team.people) {
    await seedPerson(urls, owner, teamId, { ...person, timezone });
  }
}

/** Creates the demo teams through the public API, unless they exist. */
export async function seedDemoData(
  urls: BackendUrls,
  timezone: string,
): Promise<void> {
  for (const team of [DEMO_FAMILY, DEMO_CREW]) {
    const owner = await signInCaller(urls, team.owner.email);
    const { rows } = await fetchSyncPage(owner);
    if (!rows.teams) {
      await seedTeam(urls, owner, team, timezone);
    }
  }
}
