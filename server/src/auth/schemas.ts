import { z } from 'zod';
import { createCodeSchema, idSchema } from '../http/fields.js';

export const SIGN_IN_CODE_DIGITS = 8;

export const linkRequestSchema = z.object({ email: z.string() });
export const linkTokenSchema = z.object({ token: z.string().min(1).max(200) });

export const signInProofSchema = z
  .union([
    linkTokenSchema,
    z.object({
      email: z.string(),
      code: createCodeSchema(SIGN_IN_CODE_DIGITS),
    }),
  ])
  .meta({ id: 'SignInProof' });

export const profileSchema = z
  .object({ id: idSchema, email: z.string(), display_name: z.string() })
  .meta({ id: 'Profile' });

export const sessionSchema = z
  .object({ token: z.string(), profile: profileSchema })
  .meta({ id: 'AccountSession' });

export const caregiverCheckSchema = z.object({
  consumer_id: idSchema,
  proof: signInProofSchema,
});

export const signOutQuerySchema = z.object({ installation_id: idSchema });

export type AccountSession = z.infer<typeof sessionSchema>;
export type SignInProof = z.infer<typeof signInProofSchema>;
export type Profile = z.infer<typeof profileSchema>;
