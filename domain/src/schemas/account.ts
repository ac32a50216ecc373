import { z } from 'zod';

import { LIMITS } from '../limits';
import { createRequiredNameSchema, emailSchema, idSchema, optionalNameSchema } from './primitives';
import { credentialsSchema } from './session';
import { newPasswordSchema } from './user';
import { defineIssueText } from '../i18n/issues';

export const CODE_DIGIT_COUNT = 8;
export const CODE_LIFETIME_MINUTES = 15;

export const DELETED_USER_NAME = 'Deleted user';

const verificationCodeSchema = optionalNameSchema
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(CODE_DIGIT_COUNT, defineIssueText('validation.code', { digitCount: CODE_DIGIT_COUNT }));

export const passwordConfirmationSchema = credentialsSchema.pick({ password: true });

export const emailChangeSchema = passwordConfirmationSchema.extend({ email: emailSchema });

export const emailConfirmationSchema = z.object({ code: verificationCodeSchema });

export const passwordChangeSchema = passwordConfirmationSchema.extend({
  newPassword: newPasswordSchema,
});

export const userIdsSchema = z.object({ userIds: z.array(idSchema).max(LIMITS.pageRowCount) });

export const resetCodeRequestSchema = z.object({
  /** A manager's confirmed e-mail address is accepted in place of the username. */
  username: createRequiredNameSchema(defineIssueText('validation.usernameOrEmail')),
});

export const passwordResetSchema = resetCodeRequestSchema.extend({
  code: verificationCodeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;
