import { z } from 'zod';
import { dateSchema, idSchema, nameSchema } from '../http/fields.js';

const MAX_CONSUMERS_PER_DEVICE = 100;

export const deviceParamsSchema = z.object({ device_id: idSchema });

export const deviceStatusSchema = z
  .object({
    installation_id: idSchema,
    name: nameSchema,
    notifications_enabled: z.boolean(),
    exact_alarms_enabled: z.boolean(),
    alerts_end_date: dateSchema.nullable(),
    storage_full: z
      .boolean()
      .default(false)
      .describe('The phone has no space for media that it needs'),
    consumers: z
      .array(z.object({ id: idSchema, list_version: z.int().min(0) }))
      .max(MAX_CONSUMERS_PER_DEVICE)
      .describe(
        'Everyone who uses the phone, with the list version that it has stored',
      ),
  })
  .meta({ id: 'DeviceStatus' });

export type DeviceStatus = z.infer<typeof deviceStatusSchema>;
