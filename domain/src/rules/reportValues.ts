import type { FieldErrors } from '../errors';
import { ANSWER_SCHEMAS, countSignaturePoints } from './answerSchemas';
import { isWithinDocumentLimit } from '../schemas/primitives';
import type { ReportValue, ReportValues } from '../schemas/report';
import type { FieldKind, TemplateField } from '../schemas/template';

const REQUIRED_MESSAGES: Partial<Record<FieldKind, string>> = {
  bool: 'Choose yes or no',
  choice: 'Choose an option',
  photo: 'A photo is required',
  signature: 'A signature is required',
};

/** `false` and `0` are answers. Blank text, no photos and an empty signature are not. */
export function isAnswered(value: ReportValue | undefined): boolean {
  if (value === undefined || value === null) {
    return false;
  }
  if (typeof value === 'string') {
    return value.trim() !== '';
  }
  if (Array.isArray(value)) {
    return value.length > 0;
  }
  return typeof value !== 'object' || countSignaturePoints(value) > 0;
}

export function findAnswerError(
  field: TemplateField,
  value: ReportValue | undefined,
): string | undefined {
  if (!isAnswered(value)) {
    const requiredMessage = REQUIRED_MESSAGES[field.kind] ?? 'An answer is required';
    return field.required ? requiredMessage : undefined;
  }
  if (field.kind === 'choice' && !field.options.some((option) => option === value)) {
    return 'Choose one of the options';
  }
  return ANSWER_SCHEMAS[field.kind].safeParse(value).error?.issues[0]?.message;
}

/** Validates `values` against one template version. The result is keyed by field key. */
export function findReportErrors(
  fields: readonly TemplateField[],
  values: ReportValues,
): FieldErrors {
  const errors: FieldErrors = {};
  const unknownKeys = new Set(Object.keys(values));
  for (const field of fields) {
    unknownKeys.delete(field.key);
    const message = findAnswerError(field, values[field.key]);
    if (message !== undefined) {
      errors[field.key] = message;
    }
  }
  for (const key of unknownKeys) {
    errors[key] = 'This field is not in the template';
  }
  return errors;
}

export function findReportSizeError(values: ReportValues): string | undefined {
  return isWithinDocumentLimit(values) ? undefined : 'A report holds at most 500 kB of answers';
}

/** The distinct hashes of all photo fields, in template order. */
export function listPhotoHashes(fields: readonly TemplateField[], values: ReportValues): string[] {
  const hashes = fields.flatMap((field) => {
    const value = values[field.key];
    return field.kind === 'photo' && Array.isArray(value) ? value : [];
  });
  return [...new Set(hashes)];
}
