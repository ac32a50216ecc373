import { z } from 'zod';

import { LIMITS } from '../limits';
import { createRequiredNameSchema, createTextSchema, hasUniqueValues } from './primitives';

export const FIELD_KINDS = [
  'text',
  'longtext',
  'number',
  'date',
  'time',
  'bool',
  'choice',
  'checklist',
  'table',
  'photo',
  'signature',
  // Takes no answer. It heads the fields that follow it, up to the next section.
  'section',
] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

export const COLUMN_KINDS = ['text', 'number', 'choice', 'bool', 'date'] as const;
export type ColumnKind = (typeof COLUMN_KINDS)[number];

/** In the order in which their values must rise. */
export const NUMBER_BOUNDS = ['min', 'normalMin', 'normalMax', 'max'] as const;

export const MAX_UNIT_LENGTH = 20;
export const MAX_INSTRUCTIONS_LENGTH = 2000;

/** The kinds of field that can have each optional setting. Every kind can have a `condition`. */
const SETTING_KINDS = {
  instructions: ['section'],
  unit: ['number'],
  min: ['number'],
  max: ['number'],
  normalMin: ['number'],
  normalMax: ['number'],
  flaggedAnswers: ['bool', 'choice'],
  columns: ['table'],
} satisfies Record<string, FieldKind[]>;
type Setting = keyof typeof SETTING_KINDS;

export function listUnsupportedSettings(kind: FieldKind): Setting[] {
  const settings = Object.keys(SETTING_KINDS) as Setting[];
  return settings.filter((setting) => !SETTING_KINDS[setting].some((each) => each === kind));
}

export function hasOptions(kind: FieldKind): boolean {
  return kind === 'choice' || kind === 'checklist';
}

/** The answers that a condition or a flag can name. Empty unless `kind` is yes/no or choice. */
export function listFixedAnswers(field: { kind: FieldKind; options: string[] }): FixedAnswer[] {
  if (field.kind === 'bool') {
    return [true, false];
  }
  return field.kind === 'choice' ? field.options : [];
}

// Keys index plain objects, so names such as "constructor" would read inherited properties.
export const fieldKeySchema = z
  .string('Use 1 to 64 letters, digits, hyphens or underscores')
  .regex(/^[\w-]{1,64}$/)
  .refine((key) => !(key in Object.prototype), 'This key is reserved');

export function hasUniqueKeys(fields: { key: string }[]): boolean {
  return hasUniqueValues(fields.map(({ key }) => key));
}

const fixedAnswersSchema = z
  .array(z.union([z.string(), z.boolean()]), 'Choose at least one answer')
  .min(1)
  .max(LIMITS.fieldOptionCount);
export type FixedAnswer = z.infer<typeof fixedAnswersSchema>[number];

const BASE_SHAPE = {
  key: fieldKeySchema,
  label: createRequiredNameSchema('Enter a label'),
  kind: z.enum(FIELD_KINDS),
  required: z.boolean().default(false),
  options: z
    .array(createRequiredNameSchema('Enter an option'))
    .max(LIMITS.fieldOptionCount, `A field has at most ${LIMITS.fieldOptionCount} options`)
    .refine(hasUniqueValues, 'Each option must be different')
    .default([]),
};

const MISSING_OPTIONS = { path: ['options'], error: 'Add at least one option' };

function hasNeededOptions({ kind, options }: { kind: FieldKind; options: string[] }): boolean {
  return !hasOptions(kind) || options.length > 0;
}

const tableColumnSchema = z
  .strictObject({ ...BASE_SHAPE, kind: z.enum(COLUMN_KINDS) })
  .refine(hasNeededOptions, MISSING_OPTIONS);
export type TableColumn = z.infer<typeof tableColumnSchema>;

// No setting has a default: an app refuses a template with a setting that it does not know.
const fieldShapeSchema = z.object({
  ...BASE_SHAPE,
  /** Shows the field only while the earlier field `key` is shown and has one of `answers`. */
  condition: z.strictObject({ key: fieldKeySchema, answers: fixedAnswersSchema }).optional(),
  instructions: createTextSchema(MAX_INSTRUCTIONS_LENGTH).trim().min(1).optional(),
  unit: createTextSchema(MAX_UNIT_LENGTH).trim().min(1).optional(),
  /** An answer outside `min` and `max` is refused. One outside the normal range is flagged. */
  min: z.number('Enter a number').optional(),
  max: z.number('Enter a number').optional(),
  normalMin: z.number('Enter a number').optional(),
  normalMax: z.number('Enter a number').optional(),
  flaggedAnswers: fixedAnswersSchema.optional(),
  columns: z
    .array(tableColumnSchema)
    .max(LIMITS.tableColumnCount, `A table has at most ${LIMITS.tableColumnCount} columns`)
    .refine(hasUniqueKeys, 'Column keys must differ')
    .optional(),
});
export type TemplateField = z.infer<typeof fieldShapeSchema>;

function checkSettings(field: TemplateField, context: z.RefinementCtx): void {
  function addIssue(setting: string, message: string): void {
    context.addIssue({ code: 'custom', path: [setting], message });
  }

  for (const setting of listUnsupportedSettings(field.kind)) {
    if (field[setting] !== undefined) {
      addIssue(setting, 'This kind of field has no such setting');
    }
  }
  if (field.kind === 'section' && field.required) {
    addIssue('required', 'A section takes no answer');
  }
  if (field.kind === 'table' && !field.columns?.length) {
    addIssue('columns', 'Add at least one column');
  }
  if (field.flaggedAnswers?.some((answer) => !listFixedAnswers(field).includes(answer))) {
    addIssue('flaggedAnswers', 'Choose among the answers that this field offers');
  }

  let previousBound = -Infinity;
  for (const name of NUMBER_BOUNDS) {
    const bound = field[name] ?? previousBound;
    if (bound < previousBound) {
      addIssue(name, `Enter at least ${previousBound}`);
    }
    previousBound = bound;
  }
}

export const templateFieldSchema = fieldShapeSchema
  .refine(hasNeededOptions, MISSING_OPTIONS)
  .superRefine(checkSettings);
