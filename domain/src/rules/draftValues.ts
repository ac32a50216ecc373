// A draft holds numbers as typed and keeps the answers of hidden fields, so that no text is lost.
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { FieldErrors } from '../errors';
import { isAnswered, isBlankRow, listShownFields, readRows, readSignature } from './answers';
import { parseNumberInput, type DecimalMark } from './numberInput';
import { describeCellError, findAnswerError } from './reportValues';
import { hasRealStroke } from './signaturePath';
import type { MessageOrText } from '../i18n/message';
import type { ReportValue, ReportValues, TableRow } from '../schemas/report';
import type { TemplateField } from '../schemas/template';

interface ParsedAnswer {
  value?: ReportValue;
  error?: MessageOrText;
}

function convertRows(
  { columns = [] }: TemplateField,
  draftRows: TableRow[],
  decimalMark: DecimalMark,
): ParsedAnswer {
  const rows: TableRow[] = [];
  for (const draftRow of draftRows.filter((row) => !isBlankRow(row))) {
    const { values, errors } = parseDraftValues(columns, draftRow, decimalMark);
    for (const column of columns) {
      const error = errors[column.key];
      if (error !== undefined) {
        return { error: describeCellError(rows.length, column, error) };
      }
    }
    // Every kind of column has a scalar value.
    rows.push(values as TableRow);
  }
  return { value: rows };
}

function convertDraftValue(
  field: TemplateField,
  value: ReportValue | undefined,
  decimalMark: DecimalMark,
): ParsedAnswer {
  if (field.kind === 'number' && typeof value === 'string' && isAnswered(value)) {
    return parseNumberInput(value, decimalMark);
  }
  if (field.kind === 'table') {
    return convertRows(field, readRows(value), decimalMark);
  }
  return field.kind === 'signature' && !hasRealStroke(readSignature(value)) ? {} : { value };
}

/** The value to submit or an error. An optional field that is blank has neither. */
export function parseDraftAnswer(
  field: TemplateField,
  draftValue: ReportValue | undefined,
  decimalMark: DecimalMark,
): ParsedAnswer {
  const converted = convertDraftValue(field, draftValue, decimalMark);
  const error = converted.error ?? findAnswerError(field, converted.value);
  if (error !== undefined) {
    return { error };
  }
  return isAnswered(converted.value) ? converted : {};
}

/** `values` can be submitted when `errors` is empty. Both are keyed by field key. */
export function parseDraftValues(
  fields: readonly TemplateField[],
  draftValues: ReportValues,
  decimalMark: DecimalMark,
): { values: ReportValues; errors: FieldErrors } {
  const values: ReportValues = {};
  const errors: FieldErrors = {};

  for (const field of listShownFields(fields, draftValues)) {
    const { value, error } = parseDraftAnswer(field, draftValues[field.key], decimalMark);
    if (error !== undefined) {
      errors[field.key] = error;
    } else if (value !== undefined) {
      values[field.key] = value;
    }
  }
  return { values, errors };
}

export function countAnswers(fields: readonly TemplateField[], values: ReportValues): number {
  return fields.filter(({ key }) => isAnswered(values[key])).length;
}

export function countRequiredAnswers(fields: readonly TemplateField[], values: ReportValues) {
  const requiredFields = listShownFields(fields, values).filter((field) => field.required);
  return {
    requiredCount: requiredFields.length,
    answeredCount: countAnswers(requiredFields, values),
  };
}

/** A signature covers the answers above it. Returns the index of the last one given, or -1. */
export function findLastSignedIndex(
  fields: readonly TemplateField[],
  values: ReportValues,
): number {
  return fields.findLastIndex(({ key, kind }) => kind === 'signature' && isAnswered(values[key]));
}

/** Merges `edits` into `values`, and clears the signatures that cover a changed answer. */
export function applyDraftEdits(
  fields: readonly TemplateField[],
  values: ReportValues,
  edits: ReportValues,
): ReportValues {
  const editedValues = { ...values, ...edits };
  let hasChangeAbove = false;
  for (const { key, kind } of fields) {
    if (kind !== 'signature') {
      hasChangeAbove ||= key in edits && !isEqual(edits[key], values[key]);
    } else if (hasChangeAbove && !(key in edits)) {
      delete editedValues[key];
    }
  }
  return editedValues;
}
