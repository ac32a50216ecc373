import type { FieldErrors } from '../errors';
import { isAnswered, isBlankRow, listShownFields, readAnswer, type Answer } from './answers';
import { ANSWER_SCHEMAS } from './answerSchemas';
import { appendUnit } from './answerText';
import { isWithinDocumentLimit } from '../schemas/primitives';
import type { ReportValue, ReportValues, TableRow } from '../schemas/report';
import type { TemplateField } from '../schemas/template';
import type { FieldKind } from '../schemas/templateField';

const REQUIRED_MESSAGES: Partial<Record<FieldKind, string>> = {
  bool: 'Choose yes or no',
  choice: 'Choose an option',
  checklist: 'Tick at least one item',
  table: 'Add at least one row',
  photo: 'A photo is required',
  signature: 'A signature is required',
};

export function describeCellError(rowIndex: number, column: TemplateField, error: string): string {
  return `Row ${rowIndex + 1}, ${column.label}: ${error}`;
}

function findTableError({ columns = [] }: TemplateField, rows: TableRow[]): string | undefined {
  for (const [index, row] of rows.entries()) {
    if (isBlankRow(row)) {
      return `Row ${index + 1} is empty`;
    }
    const [key, error] = Object.entries(findReportErrors(columns, row))[0] ?? [];
    if (error !== undefined) {
      const column = columns.find((each) => each.key === key);
      return column
        ? describeCellError(index, column, error)
        : `Row ${index + 1} has a column that is not in the template`;
    }
  }
  return undefined;
}

function findLimitError(field: TemplateField, value: number): string | undefined {
  const { min = -Infinity, max = Infinity } = field;
  if (value < min) {
    return `Enter at least ${appendUnit(String(min), field)}`;
  }
  return value > max ? `Enter at most ${appendUnit(String(max), field)}` : undefined;
}

/** Checks an answer of the right type against the settings of its field. */
function findSettingError({ kind, value, field }: Answer): string | undefined {
  switch (kind) {
    case 'choice':
    case 'checklist': {
      const isOffered = [value].flat().every((option) => field.options.includes(option));
      return isOffered ? undefined : 'Choose one of the options';
    }
    case 'number':
      return findLimitError(field, value);
    case 'table':
      return findTableError(field, value);
    default:
      return undefined;
  }
}

export function findAnswerError(
  field: TemplateField,
  value: ReportValue | undefined,
): string | undefined {
  if (!isAnswered(value)) {
    const requiredMessage = REQUIRED_MESSAGES[field.kind] ?? 'An answer is required';
    return field.required ? requiredMessage : undefined;
  }
  const typeError = ANSWER_SCHEMAS[field.kind].safeParse(value).error?.issues[0]?.message;
  const answer = readAnswer(field, value);
  return typeError ?? (answer && findSettingError(answer));
}

/** Validates `values` against one template version. The result is keyed by field key. */
export function findReportErrors(
  fields: readonly TemplateField[],
  values: ReportValues,
): FieldErrors {
  const errors: FieldErrors = {};
  const unknownKeys = new Set(Object.keys(values));
  const shownFields = new Set(listShownFields(fields, values));

  for (const field of fields) {
    const value = values[field.key];
    unknownKeys.delete(field.key);
    if (shownFields.has(field)) {
      const message = findAnswerError(field, value);
      if (message !== undefined) {
        errors[field.key] = message;
      }
    } else if (isAnswered(value)) {
      errors[field.key] = 'This field does not apply to the other answers';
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
