// A draft holds a number field's text as typed, so that text which does not parse is never lost.
import type { FieldErrors } from '../errors';
import { parseNumberInput, type DecimalMark } from './numberInput';
import { findAnswerError, isAnswered } from './reportValues';
import type { ReportValue, ReportValues } from '../schemas/report';
import type { TemplateField } from '../schemas/template';

/** The value to submit or an error. An optional field that is blank has neither. */
export function parseDraftAnswer(
  field: TemplateField,
  draftValue: ReportValue | undefined,
  decimalMark: DecimalMark,
): { value?: ReportValue; error?: string } {
  const value = isAnswered(draftValue) ? draftValue : undefined;
  if (field.kind === 'number' && typeof value === 'string') {
    return parseNumberInput(value, decimalMark);
  }
  const error = findAnswerError(field, value);
  return error === undefined ? { value } : { error };
}

/** `values` can be submitted when `errors` is empty. Both are keyed by field key. */
export function parseDraftValues(
  fields: readonly TemplateField[],
  draftValues: ReportValues,
  decimalMark: DecimalMark,
): { values: ReportValues; errors: FieldErrors } {
  const values: ReportValues = {};
  const errors: FieldErrors = {};
  for (const field of fields) {
    const { value, error } = parseDraftAnswer(field, draftValues[field.key], decimalMark);
    if (error !== undefined) {
      errors[field.key] = error;
    } else if (value !== undefined) {
      values[field.key] = value;
    }
  }
  return { values, errors };
}

export function countRequiredAnswers(fields: readonly TemplateField[], values: ReportValues) {
  const requiredFields = fields.filter((field) => field.required);
  return {
    requiredCount: requiredFields.length,
    answeredCount: requiredFields.filter((field) => isAnswered(values[field.key])).length,
  };
}
