import { z } from 'zod';
import { createCodeSchema, idSchema, nameSchema } from '../http/fields.js';

export const PAIRING_CODE_DIGITS = 6;

export const pairingRequestSchema = z.object({ consumer_id: idSchema });

export const pairingCodeSchema = z
  .object({ code: z.string(), expires_in_seconds: z.int() })
  .meta({ id: 'PairingCode' });

export const redemptionSchema = z
  .object({
    code: createCodeSchema(PAIRING_CODE_DIGITS),
    installation_id: idSchema,
    device_name: nameSchema,
  })
  .meta({ id: 'PairingRedemption' });

export const deviceSessionSchema = z
  .object({
    token: z.string(),
    device_id: idSchema,
    team_id: idSchema,
    consumer_id: idSchema,
  })
  .meta({ id: 'DeviceSession' });

export type Redemption = z.infer<typeof redemptionSchema>;
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
