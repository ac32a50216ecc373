import { z } from 'zod';

import {
  addressSchema,
  createRequiredNameSchema,
  emailSchema,
  storedIdSchema,
  instantSchema,
  optionalEmailSchema,
  optionalNameSchema,
  MONDAY,
  weekdaySchema,
} from './primitives';
import { newPasswordSchema, usernameSchema } from './user';
import { languageSchema } from '../i18n/languages';

export const companySchema = z.object({
  id: storedIdSchema,
  name: z.string(),
  sector: z.string(),
  timeZone: z.string(),
  address: z.string(),
  // The defaults apply to an account that a phone stored before these fields existed.
  /** An ISO 3166-1 alpha-2 code, or empty when the time zone belongs to no country. */
  country: z.string().default(''),
  phone: z.string().default(''),
  email: z.string().default(''),
  weekStartsOn: weekdaySchema.default(MONDAY),
  /**
   * The language of PDFs, their mail and the starter templates. An open string, so that a phone
   * can sign in to a server with more languages.
   */
  documentLanguage: z.string().default('en'),
  /** Whether a phone holds the latest reports of the sites that its user is assigned to. */
  sharesEarlierReports: z.boolean().default(false),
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

function isCountryCode(value: string): boolean {
  const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  return /^[A-Z]{2}$/.test(value) && regionNames.of(value) !== undefined;
}

export const companyDetailsSchema = z.object({
  name: createRequiredNameSchema('Enter the company name'),
  sector: createRequiredNameSchema('Enter the sector'),
  timeZone: optionalNameSchema.refine(isTimeZoneName, 'Choose a time zone'),
  address: addressSchema,
  country: optionalNameSchema
    .toUpperCase()
    .refine((value) => value === '' || isCountryCode(value), 'Choose a country'),
  phone: optionalNameSchema,
  email: optionalEmailSchema,
  weekStartsOn: weekdaySchema,
  documentLanguage: languageSchema.optional(),
  sharesEarlierReports: z.boolean().optional(),
});
export type CompanyDetails = z.infer<typeof companyDetailsSchema>;

const newCompanySchema = companyDetailsSchema.pick({
  name: true,
  sector: true,
  timeZone: true,
  documentLanguage: true,
});
export type NewCompany = z.infer<typeof newCompanySchema>;

export const companySignUpSchema = newCompanySchema.extend({
  username: usernameSchema,
  password: newPasswordSchema,
  email: emailSchema,
  displayName: optionalNameSchema.optional(),
});
export type CompanySignUp = z.infer<typeof companySignUpSchema>;
