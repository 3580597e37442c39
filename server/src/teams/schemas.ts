import { z } from 'zod';
import { idSchema, nameSchema } from '../http/fields.js';

export const roleSchema = z
  .enum(['owner', 'caregiver', 'coach', 'viewer'])
  .meta({ id: 'Role' });

export const newTeamSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    kind: z.enum(['family', 'school', 'work']),
  })
  .meta({ id: 'NewTeam' });

export type Role = z.infer<typeof roleSchema>;
export type NewTeam = z.infer<typeof newTeamSchema>;
