import { z } from 'zod';
import { idSchema } from '../http/fields.js';

export const subscriptionParamsSchema = z.object({ consumer_id: idSchema });

export const subscriptionListSchema = z
  .object({ consumer_ids: z.array(idSchema) })
  .meta({ id: 'MissedItemSubscriptions' });
