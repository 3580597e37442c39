import { z } from 'zod';
import { idSchema, nameSchema } from '../http/fields.js';

export const roleSchema = z
  .enum(['owner', 'caregiver', 'coach', 'viewer'])
  .meta({ id: 'Role' });

/** Ownership changes only by a transfer. */
export const assignableRoleSchema = roleSchema
  .exclude(['owner'])
  .meta({ id: 'AssignableRole' });

export const newTeamSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    kind: z.enum(['family', 'school', 'work']),
  })
  .meta({ id: 'NewTeam' });

export const teamParamsSchema = z.object({ team_id: idSchema });
export const memberParamsSchema = teamParamsSchema.extend({
  profile_id: idSchema,
});
export const teamUpdateSchema = z.object({ name: nameSchema });
export const memberUpdateSchema = z.object({ role: assignableRoleSchema });
export const newOwnerSchema = z.object({ profile_id: idSchema });

export type AssignableRole = z.infer<typeof assignableRoleSchema>;
export type Role = z.infer<typeof roleSchema>;
export type NewTeam = z.infer<typeof newTeamSchema>;
