import { assertRedeemable } from '../auth/links.js';
import { generateCode, generateToken, hashSecret } from '../auth/secrets.js';
import { runTransaction } from '../database/transaction.js';
import type { Services } from '../services.js';
import { beginTeamWrite } from '../sync/teamWrites.js';
import { addMilliseconds } from '../time.js';
import {
  insertPairedDevice,
  insertPairingCode,
  lockPairingCode,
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

export function redeemPairingCode(
  { pool, clock }: Services,
  redemption: Redemption,
): Promise<DeviceSession> {
  return runTransaction(pool, async database => {
    const now = clock.getTime();
    const codeHash = hashSecret(redemption.code);
    const code = await lockPairingCode(database, codeHash);
    assertRedeemable(code, 'code', now);
    await markPairingCodeUsed(database, codeHash, now);

    const token = generateToken();
    const write = await beginTeamWrite(database, code.team_id, now);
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
