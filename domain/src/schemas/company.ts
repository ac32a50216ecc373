import { z } from 'zod';

import {
  addressSchema,
  createRequiredNameSchema,
  emailSchema,
  storedIdSchema,
  instantSchema,
  optionalNameSchema,
} from './primitives';
import { newPasswordSchema, usernameSchema } from './user';

export const companySchema = z.object({
  id: storedIdSchema,
  name: z.string(),
  sector: z.string(),
  timeZone: z.string(),
  address: z.string(),
  joinCode: z.string(),
  createdAt: instantSchema,
});
export type Company = z.infer<typeof companySchema>;

function isTimeZoneName(value: string): boolean {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: value }).resolvedOptions();
    // Intl also accepts fixed offsets such as "+01:00", which ignore daylight saving time.
    return /^[A-Z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const companyDetailsSchema = z.object({
  name: createRequiredNameSchema('Enter the company name'),
  sector: createRequiredNameSchema('Enter the sector'),
  timeZone: optionalNameSchema.refine(isTimeZoneName, 'Choose a time zone'),
  address: addressSchema,
});

export const companySignUpSchema = companyDetailsSchema.omit({ address: true }).extend({
  username: usernameSchema,
  password: newPasswordSchema,
  email: emailSchema,
  displayName: optionalNameSchema.optional(),
});
export type CompanySignUp = z.infer<typeof companySignUpSchema>;
