import { z } from 'zod';

import { mailStatusSchema } from './mail';
import { emailSchema, idSchema, instantSchema, optionalNameSchema } from './primitives';
import { newPasswordSchema, usernameSchema } from './user';

export const INVITATION_LIFETIME_DAYS = 7;
export const UNCONFIRMED_INVITER_MESSAGE =
  'Confirm your e-mail address before you invite a manager.';

export const invitationSchema = z.object({
  id: idSchema,
  email: z.string(),
  mailStatus: mailStatusSchema,
  /** Why the last attempt to mail it failed. */
  mailError: z.string(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationInputSchema = z.object({ email: emailSchema });

export const invitationCodeSchema = z.object({ code: optionalNameSchema });

export const invitationPreviewSchema = z.object({ companyName: z.string(), email: z.string() });
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

export const invitationAcceptanceSchema = invitationCodeSchema.extend({
  username: usernameSchema,
  password: newPasswordSchema,
  displayName: optionalNameSchema.optional(),
});
export type InvitationAcceptance = z.infer<typeof invitationAcceptanceSchema>;
