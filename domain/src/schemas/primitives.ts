import { z } from 'zod';

import { defineIssueText } from '../i18n/issues';
import { LIMITS } from '../limits';

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const SUPPORTED_YEAR = /^(19|20|21)\d\d-/;
const YEAR_MESSAGE = defineIssueText('validation.year');
export const REQUIRED_MESSAGE = defineIssueText('validation.required');

// Lowercased because ids are compared as strings and PostgreSQL returns them in lowercase.
export const idSchema = z.guid('Not a valid id').toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** An instant in a request. Normalised to UTC, so parsed instants sort correctly as strings. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Enter a valid date and time' })
  .overwrite((value) => new Date(value).toISOString())
  .refine((value) => SUPPORTED_YEAR.test(value), { abort: true, error: YEAR_MESSAGE });

// The next two describe values that the server has already validated. They declare their format
// without checking it, because a long list holds thousands of them.
export const storedIdSchema = z.string().meta({ format: 'uuid' });

/** Always UTC with millisecond precision. */
export const instantSchema = z.string().meta({ format: 'date-time' });

export const calendarDateSchema = z.iso
  .date({ abort: true, error: defineIssueText('validation.date') })
  .regex(SUPPORTED_YEAR, YEAR_MESSAGE);

/** 0 is Sunday and 1 is Monday, as in `Date.getDay`. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];
export const MONDAY = 1;
export const weekdaySchema = z.literal(WEEKDAYS, 'Use 0 for Sunday up to 6 for Saturday');

export const revisionSchema = z.int32().positive();

export function createTextSchema(maxLength: number) {
  return z
    .string({ error: (issue) => (issue.input === undefined ? REQUIRED_MESSAGE : 'Enter text') })
    .max(maxLength, defineIssueText('validation.maxLength', { max: maxLength }))
    .refine(
      (value) => !UNSTORABLE_CHARACTER.test(value),
      defineIssueText('validation.unreadableCharacter'),
    );
}

export const optionalNameSchema = createTextSchema(LIMITS.nameLength).trim();
export const addressSchema = createTextSchema(LIMITS.shortTextLength).trim();
export const notesSchema = createTextSchema(LIMITS.longTextLength);

export function createRequiredNameSchema(blankMessage: string) {
  return optionalNameSchema.min(1, blankMessage);
}

export const emailSchema = optionalNameSchema.pipe(z.email('Enter a valid e-mail address'));

export const optionalEmailSchema = optionalNameSchema.refine(
  (value) => value === '' || emailSchema.safeParse(value).success,
  'Enter a valid e-mail address',
);

const LATITUDE_MESSAGE = 'Latitude runs from -90 to 90';
const LONGITUDE_MESSAGE = 'Longitude runs from -180 to 180';
export const latitudeSchema = z.number(LATITUDE_MESSAGE).min(-90).max(90);
export const longitudeSchema = z.number(LONGITUDE_MESSAGE).min(-180).max(180);

export function hasUniqueValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

export const assigneeIdsSchema = z
  .array(idSchema, 'Choose at least one person')
  .min(1)
  .max(LIMITS.assigneeCount, `Choose at most ${LIMITS.assigneeCount} people`)
  .refine(hasUniqueValues, 'Choose each person once');

export function isWithinDocumentLimit(document: unknown): boolean {
  return new TextEncoder().encode(JSON.stringify(document)).length <= LIMITS.documentBytes;
}
