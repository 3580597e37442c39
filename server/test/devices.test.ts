import { expect, test } from 'vitest';
import {
  createConsumer,
  createPairedTeam,
  createTeamOwner,
} from './support/clients.js';

function reportStatus(client, consumers) {
  return client.api
    .put('/device-status')
    .send({
      installation_id: client.installationId,
      name: 'iPhone',
      notifications_enabled: true,
      exact_alarms_enabled: false,
      alerts_end_date: '2027-01-20',
      consumers: consumers.map(consumer => ({
        id: consumer.id,
        list_version: 3,
      })),
    })
    .expect(204);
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
