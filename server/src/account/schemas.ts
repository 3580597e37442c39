import { z } from 'zod';
import { nameSchema } from '../http/fields.js';

export const accountUpdateSchema = z.object({ display_name: nameSchema });
