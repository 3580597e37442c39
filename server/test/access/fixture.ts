import {
  createClient,
  createConsumer,
  createItem,
  createPairedTeam,
  createTeamOwner,
  pairDevice,
} from '../support/clients.js';
import {
  buildAbsenceEntry,
  buildCompletionEntry,
  buildExceptionEntry,
  buildTaskEntry,
} from '../support/entries.js';
import {
  createMember,
  getMemberPath,
  sendInvitation,
} from '../support/members.js';
import { buildMessageEntry, buildResourceEntry } from '../support/messages.js';

export const NOBODY = [];
export const OWNER = ['owner'];
export const EDITORS = [...OWNER, 'caregiver', 'coach'];
export const MEMBERS = [...EDITORS, 'viewer'];
export const ACCOUNTS = [...MEMBERS, 'otherTeamMember', 'removedMember'];
/** `device` is paired to the fixture's `consumer`, and `otherDevice` to its `otherConsumer`. */
export const DEVICES = ['device', 'otherDevice'];
export const CONSUMER_READERS = [...MEMBERS, 'device'];
export const CONSUMER_WRITERS = [...EDITORS, 'device'];
export const EVERYONE = [...ACCOUNTS, ...DEVICES, 'revokedDevice', 'anonymous'];

/** Creates a team whose consumer has a row in every Outbox table. */
async function createTeamWithOutboxRows() {
  const team = await createPairedTeam();
  const { owner, consumer, item } = team;
  const local_date = '2027-01-11';
  return {
    ...team,
    teamId: owner.teamId,
    absence: await owner.applyEntry(buildAbsenceEntry(consumer.id, local_date)),
    completion: await owner.applyEntry(
      buildCompletionEntry(item, { local_date }),
    ),
    message: await owner.applyEntry(buildMessageEntry()),
    resource: await owner.applyEntry(buildResourceEntry()),
    exception: await owner.applyEntry(
      buildExceptionEntry(item, { local_date, kind: 'exclude' }),
    ),
  };
}

/** Creates a team, a client of that team for each name in EVERYONE, and `foreignTeam`, which none of them is in. */
export async function createAccessFixture() {
  const team = await createTeamWithOutboxRows();
  const foreignTeam = await createTeamWithOutboxRows();
  const otherOwner = await createTeamOwner();
  const { owner, consumer, device, teamId } = team;
  const otherConsumer = await createConsumer(owner);
  const callers = {
    owner,
    caregiver: await createMember(owner, 'caregiver'),
    coach: await createMember(owner, 'coach'),
    viewer: await createMember(owner, 'viewer'),
    otherTeamMember: {
      ...createClient(otherOwner.token, teamId),
      profile: otherOwner.profile,
    },
    removedMember: await createMember(owner, 'coach'),
    device,
    otherDevice: await pairDevice(owner, otherConsumer),
    revokedDevice: await pairDevice(owner, consumer),
    anonymous: createClient(undefined, teamId),
  };
  await owner.api.delete(getMemberPath(callers.removedMember)).expect(204);
  await owner.api
    .delete(`/devices/${callers.revokedDevice.deviceId}`)
    .expect(204);
  return {
    ...team,
    callers,
    foreignTeam,
    otherConsumer,
    otherItem: await createItem(owner, otherConsumer),
    deviceTask: await device.applyEntry(buildTaskEntry()),
    invitation: await sendInvitation(owner),
  };
}
