import { z } from 'zod';
import { linkTokenSchema } from '../auth/schemas.js';
import { idSchema, nameSchema, timestampSchema } from '../http/fields.js';
import { assignableRoleSchema } from '../teams/schemas.js';

export const invitationParamsSchema = z.object({ invitation_id: idSchema });

export const newInvitationSchema = z
  .object({ email: z.string(), role: assignableRoleSchema })
  .meta({ id: 'NewInvitation' });

const invitationSchema = z
  .object({
    id: idSchema,
    team_id: idSchema,
    team_name: z.string(),
    inviter_name: z.string(),
    email: z.string(),
    role: assignableRoleSchema,
    status: z.enum(['pending', 'used', 'cancelled']),
    expires_at: timestampSchema,
  })
  .meta({ id: 'Invitation' });

export const invitationListSchema = z.object({
  invitations: z.array(invitationSchema),
});

export const invitationPreviewSchema = z
  .object({
    invitation: invitationSchema,
    has_account: z
      .boolean()
      .describe('true when the invited address has an account'),
  })
  .meta({ id: 'InvitationPreview' });

export const signUpSchema = linkTokenSchema
  .extend({ display_name: nameSchema })
  .meta({ id: 'InvitationSignUp' });

export type Invitation = z.infer<typeof invitationSchema>;
export type NewInvitation = z.infer<typeof newInvitationSchema>;
export type SignUp = z.infer<typeof signUpSchema>;
