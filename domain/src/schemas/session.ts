import { z } from 'zod';

import { LIMITS } from '../limits';
import { companySchema } from './company';
import { createRequiredNameSchema, createTextSchema, optionalNameSchema } from './primitives';
import { newPasswordSchema, usernameSchema, userSchema } from './user';
import { defineIssueText } from '../i18n/issues';
import { normalizeJoinCode } from '../rules/joinCode';

export const CLIENT_TYPES = ['phone', 'console'] as const;
export type ClientType = (typeof CLIENT_TYPES)[number];

/** Holds no secret. It tells the console's script that the HttpOnly refresh cookie exists. */
export const SESSION_HINT_COOKIE = 'crewdocket_signed_in';

/** The signed-in user and their company. Only console sessions receive `company.joinCode`. */
export const accountSchema = z.object({
  user: userSchema,
  company: companySchema.partial({ joinCode: true }),
});
export type Account = z.infer<typeof accountSchema>;

/** Console sessions receive `refreshToken` in an HttpOnly cookie, so the field is absent. */
export const sessionGrantSchema = accountSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

export const joinRequestSchema = z.object({
  companyCode: createRequiredNameSchema(defineIssueText('validation.companyCode')).overwrite(
    normalizeJoinCode,
  ),
  username: usernameSchema,
  password: newPasswordSchema,
  displayName: optionalNameSchema.optional(),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const credentialsSchema = z.object({
  username: createRequiredNameSchema(defineIssueText('validation.username')),
  password: createTextSchema(LIMITS.passwordLength).min(1, defineIssueText('validation.password')),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const loginRequestSchema = credentialsSchema.extend({
  client: z.enum(CLIENT_TYPES).default('phone'),
  /** As in a device's registration. Lets a deactivated person's retired phone deliver its work. */
  installationId: optionalNameSchema.optional(),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/** Console sessions send no body: their token is in the cookie. */
export const refreshRequestSchema = z
  .object({ refreshToken: optionalNameSchema.optional() })
  .nullish();
