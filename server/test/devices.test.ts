import { expect, test } from 'vitest';
import {
  createClient,
  createConsumer,
  createPairedTeam,
  createTeamOwner,
  signInUser,
} from './support/clients.js';
import { sendDeviceStatus, signOutClient } from './support/devices.js';

function reportStatus(client, consumers) {
  return sendDeviceStatus(client, consumers).expect(204);
}

test("a paired device's status reaches the caregiver", async () => {
  const { owner, consumer, device } = await createPairedTeam();

  await reportStatus(device, [consumer]);

  expect(await owner.readLiveRows('devices')).toMatchObject([
    {
      notifications_enabled: true,
      exact_alarms_enabled: false,
      alerts_end_date: '2027-01-20',
      list_version: 3,
    },
  ]);
});

test('a signed-in tablet is a device of exactly the people who use it', async () => {
  const owner = await createTeamOwner();
  const [first, second] = [
    await createConsumer(owner),
    await createConsumer(owner),
  ];
  await reportStatus(owner, [first, second]);

  await reportStatus(owner, [second]);

  expect(await owner.readLiveRows('devices')).toMatchObject([
    { consumer_id: second.id },
  ]);
});

test('a revoked phone is told that its access was revoked', async () => {
  const { owner, device } = await createPairedTeam();

  await owner.api.delete(`/devices/${device.deviceId}`).expect(204);

  const { body } = await device.api.get('/sync').expect(403);
  expect(body.error.code).toBe('access_revoked');
});

test("signing out removes that tablet and keeps the account's other phones", async () => {
  const owner = await createTeamOwner();
  const tablet = createClient(
    (await signInUser(owner.profile.email)).token,
    owner.teamId,
  );
  const consumer = await createConsumer(owner);
  await reportStatus(owner, [consumer]);
  await reportStatus(tablet, [consumer]);

  await signOutClient(tablet).expect(204);

  expect(await owner.readLiveRows('devices')).toMatchObject([
    { installation_id: owner.installationId },
  ]);
});

test('a paired phone that signs out is no longer listed', async () => {
  const { owner, device } = await createPairedTeam();

  await signOutClient(device).expect(204);

  expect(await owner.readLiveRows('devices')).toEqual([]);
});
