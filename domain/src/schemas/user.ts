import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  createRequiredNameSchema,
  createTextSchema,
  storedIdSchema,
  instantSchema,
  optionalNameSchema,
} from './primitives';
import { defineIssueText } from '../i18n/issues';

export const USER_ROLES = ['manager', 'staff'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const userSchema = z.object({
  id: storedIdSchema,
  companyId: storedIdSchema,
  authSubject: z.string(),
  username: z.string(),
  role: z.enum(USER_ROLES),
  displayName: z.string(),
  phone: z.string().default(''),
  email: z.string().nullable(),
  emailConfirmedAt: instantSchema.nullable(),
  /** The address that replaces a confirmed `email` once it is confirmed too. */
  pendingEmail: z.string().nullable().default(null),
  deactivatedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const leaverSchema = userSchema.pick({ id: true, displayName: true }).extend({
  /** False for a person who was deactivated. */
  isDeleted: z.boolean(),
  leftAt: instantSchema,
  /** Appointments and activities, overdue ones included. */
  unfinishedCount: z.int(),
});
export type Leaver = z.infer<typeof leaverSchema>;

export const usernameSchema = z
  .string(defineIssueText('validation.usernameLength'))
  .trim()
  .min(4)
  .max(30)
  .regex(/^[A-Za-z0-9._]*$/, defineIssueText('validation.usernameCharacters'));

export const newPasswordSchema = createTextSchema(LIMITS.passwordLength)
  .min(8, defineIssueText('validation.passwordLength'))
  .refine(
    (value) => /\p{L}/u.test(value) && /\d/.test(value),
    defineIssueText('validation.passwordCharacters'),
  );

export const userUpdateSchema = z.object({
  displayName: createRequiredNameSchema('Enter a name').optional(),
  phone: optionalNameSchema.optional(),
});
