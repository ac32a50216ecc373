import { z } from 'zod';

import { emailSchema, optionalNameSchema } from './primitives';
import { credentialsSchema } from './session';
import { newPasswordSchema } from './user';

export const CODE_DIGIT_COUNT = 8;
export const CODE_LIFETIME_MINUTES = 15;

export const DELETED_USER_NAME = 'Deleted user';

const verificationCodeSchema = optionalNameSchema
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(CODE_DIGIT_COUNT, `Enter the ${CODE_DIGIT_COUNT}-digit code`);

export const passwordConfirmationSchema = credentialsSchema.pick({ password: true });

export const emailChangeSchema = passwordConfirmationSchema.extend({ email: emailSchema });

export const emailConfirmationSchema = z.object({ code: verificationCodeSchema });

export const passwordChangeSchema = passwordConfirmationSchema.extend({
  newPassword: newPasswordSchema,
});

export const resetCodeRequestSchema = credentialsSchema.pick({ username: true });

export const passwordResetSchema = resetCodeRequestSchema.extend({
  code: verificationCodeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;
