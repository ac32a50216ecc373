import type { FieldErrors } from '../errors';
import { isAnswered, isBlankRow, listShownFields, readAnswer, type Answer } from './answers';
import { ANSWER_SCHEMAS } from './answerSchemas';
import { appendUnit } from './answerText';
import { findIssueMessage } from '../i18n/issues';
import {
  createMessage,
  type Message,
  type MessageOrText,
  type PlainMessageCode,
} from '../i18n/message';
import { isWithinDocumentLimit } from '../schemas/primitives';
import type { ReportValue, ReportValues, TableRow } from '../schemas/report';
import type { TemplateField } from '../schemas/template';
import type { FieldKind } from '../schemas/templateField';

const REQUIRED_MESSAGES: Partial<Record<FieldKind, PlainMessageCode>> = {
  bool: 'validation.yesOrNo',
  choice: 'validation.optionRequired',
  checklist: 'validation.itemRequired',
  table: 'validation.rowRequired',
  photo: 'validation.photoRequired',
  signature: 'validation.signatureRequired',
};

export function describeCellError(
  rowIndex: number,
  column: TemplateField,
  error: MessageOrText,
): Message {
  return createMessage('validation.cell', { row: rowIndex + 1, column: column.label, error });
}

function findTableError(
  { columns = [] }: TemplateField,
  rows: TableRow[],
): MessageOrText | undefined {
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

function findLimitError(field: TemplateField, value: number): Message | undefined {
  const { min = -Infinity, max = Infinity } = field;
  const unit = appendUnit('', field);
  if (value < min) {
    return createMessage('validation.minValue', { min, unit });
  }
  return value > max ? createMessage('validation.maxValue', { max, unit }) : undefined;
}

/** Checks an answer of the right type against the settings of its field. */
function findSettingError({ kind, value, field }: Answer): MessageOrText | undefined {
  switch (kind) {
    case 'choice':
    case 'checklist': {
      const isOffered = [value].flat().every((option) => field.options.includes(option));
      return isOffered ? undefined : createMessage('validation.unknownOption');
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
): MessageOrText | undefined {
  if (!isAnswered(value)) {
    const requiredMessage = createMessage(
      REQUIRED_MESSAGES[field.kind] ?? 'validation.answerRequired',
    );
    return field.required ? requiredMessage : undefined;
  }
  const typeError = ANSWER_SCHEMAS[field.kind].safeParse(value).error?.issues[0]?.message;
  if (typeError !== undefined) {
    return findIssueMessage(typeError) ?? typeError;
  }
  const answer = readAnswer(field, value);
  return answer && findSettingError(answer);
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

export function findReportSizeError(values: ReportValues): Message | undefined {
  return isWithinDocumentLimit(values) ? undefined : createMessage('error.reportTooLarge');
}
