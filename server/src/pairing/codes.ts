import { assertRedeemable } from '../auth/links.js';
import { generateCode, generateToken, hashSecret } from '../auth/secrets.js';
import type { Services } from '../services.js';
import { runTeamWrite } from '../sync/teamWrites.js';
import { addMilliseconds } from '../time.js';
import {
  findPairingCode,
  insertPairedDevice,
  insertPairingCode,
  markPairingCodeUsed,
} from './queries.js';
import {
  type DeviceSession,
  PAIRING_CODE_DIGITS,
  type Redemption,
} from './schemas.js';

export const CODE_LIFETIME_SECONDS = 15 * 60;

export async function issuePairingCode(
  { pool, clock }: Services,
  consumerId: string,
  profileId: string,
): Promise<string> {
  const now = clock.getTime();
  const expiresAt = addMilliseconds(now, CODE_LIFETIME_SECONDS * 1000);
  while (true) {
    const code = generateCode(PAIRING_CODE_DIGITS);
    const isUnique = await insertPairingCode(pool, {
      codeHash: hashSecret(code),
      consumerId,
      profileId,
      expiresAt,
      now,
    });
    if (isUnique) {
      return code;
    }
  }
}

export async function redeemPairingCode(
  services: Services,
  redemption: Redemption,
): Promise<DeviceSession> {
  const codeHash = hashSecret(redemption.code);
  const unlockedCode = await findPairingCode(services.pool, codeHash);
  assertRedeemable(unlockedCode, 'code', services.clock.getTime());
  // The team is locked before the code, as in every write that deletes codes. The other order deadlocks.
  return runTeamWrite(services, unlockedCode.team_id, async write => {
    const code = await findPairingCode(write.database, codeHash);
    assertRedeemable(code, 'code', write.now);
    await markPairingCodeUsed(write.database, codeHash, write.now);

    const token = generateToken();
    const deviceId = await insertPairedDevice(write, {
      consumerId: code.consumer_id,
      installationId: redemption.installation_id,
      tokenHash: hashSecret(token),
      name: redemption.device_name,
    });
    return {
      token,
      device_id: deviceId,
      team_id: code.team_id,
      consumer_id: code.consumer_id,
    };
  });
}
