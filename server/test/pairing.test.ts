import { expect, test } from 'vitest';
import {
  createConsumer,
  createPairedTeam,
  createTeamOwner,
  issuePairingCode,
  pairDevice,
  redeemPairingCode,
} from './support/clients.js';
import { clock } from './support/testServer.js';

async function createCode() {
  const owner = await createTeamOwner();
  const consumer = await createConsumer(owner);
  return { consumer, code: await issuePairingCode(owner, consumer) };
}

test('a code has 6 digits', async () => {
  const { code } = await createCode();

  expect(code).toMatch(/^\d{6}$/);
});

test('a code returns a device token for its consumer', async () => {
  const { consumer, code } = await createCode();

  const { body } = await redeemPairingCode(code);

  expect(body).toMatchObject({
    token: expect.any(String),
    consumer_id: consumer.id,
  });
});

test('a code ignores spaces and hyphens', async () => {
  const { code } = await createCode();

  expect(
    (await redeemPairingCode(`${code.slice(0, 3)}-${code.slice(3)} `)).status,
  ).toBe(200);
});

test('a code works once, also for parallel requests', async () => {
  const { code } = await createCode();

  const responses = await Promise.all([
    redeemPairingCode(code),
    redeemPairingCode(code),
  ]);

  expect(responses.map(response => response.body.error?.code).sort()).toEqual([
    'code_used',
    undefined,
  ]);
});

test('a code expires after 15 minutes', async () => {
  const { code } = await createCode();
  clock.advanceMinutes(15);

  expect((await redeemPairingCode(code)).body.error.code).toBe('code_expired');
});

test('an IP address is refused after 10 failed attempts', async () => {
  const { code } = await createCode();
  await redeemPairingCode(code);
  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
    await redeemPairingCode(code).expect(410);
  }

  expect((await redeemPairingCode(code)).body.error.code).toBe('rate_limited');
});

test('12 phones pair from one IP address', async () => {
  const owner = await createTeamOwner();
  const consumer = await createConsumer(owner);

  for (let deviceCount = 0; deviceCount < 12; deviceCount += 1) {
    await pairDevice(owner, consumer);
  }

  expect(await owner.readLiveRows('devices')).toHaveLength(12);
});

test('pairing an installation again replaces its device', async () => {
  const { owner, consumer, device } = await createPairedTeam();

  await redeemPairingCode(
    await issuePairingCode(owner, consumer),
    device.installationId,
  );

  expect(await owner.readLiveRows('devices')).toHaveLength(1);
});
