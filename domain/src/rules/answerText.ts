// How answers and flags are worded, on a screen and in print.
import type { Formatter } from '../format';
import { readAnswer, readAnswers, type Answer } from './answers';
import type { Flag } from './flags';
import { ENGLISH, type Translator } from '../i18n/translator';
import type { ReportValue, TableRow } from '../schemas/report';
import type { TemplateField } from '../schemas/template';
import type { FixedAnswer } from '../schemas/templateField';

export function appendUnit(numberText: string, { unit }: TemplateField): string {
  return unit === undefined ? numberText : `${numberText} ${unit}`;
}

/** Without thousands separators, because a number may be a year or a serial number. */
function formatReading(value: number, field: TemplateField, formatter: Formatter): string {
  return appendUnit(formatter.formatUngroupedNumber(value), field);
}

export function formatFixedAnswer(
  answer: FixedAnswer,
  { formatMessage }: Translator = ENGLISH,
): string {
  if (typeof answer === 'string') {
    return answer;
  }
  return formatMessage(answer ? 'answer.yes' : 'answer.no');
}

/** "Quantity: 2". Text in the first column names the row, so it needs no label. */
export function labelCell(
  columns: TemplateField[],
  column: TemplateField,
  text: string,
  { formatMessage }: Translator,
): string {
  return column === columns[0] && column.kind === 'text'
    ? text
    : formatMessage('answer.labelledValue', { label: column.label, value: text });
}

/** "Burner seal · Quantity: 2". */
export function formatRow(table: TemplateField, row: TableRow, formatter: Formatter): string {
  const { columns = [] } = table;
  return readAnswers(columns, row)
    .map((cell) => labelCell(columns, cell.field, formatAnswer(cell, formatter), formatter))
    .join(' · ');
}

export function formatAnswer({ kind, value, field }: Answer, formatter: Formatter): string {
  switch (kind) {
    case 'text':
    case 'longtext':
    case 'choice':
      return value;
    case 'number':
      return formatReading(value, field, formatter);
    case 'date':
      return formatter.formatCalendarDate(value);
    case 'time':
      return formatter.formatClockTime(value);
    case 'bool':
      return formatFixedAnswer(value, formatter);
    case 'checklist':
      return value.join(', ');
    case 'table':
      return value.map((row) => formatRow(field, row, formatter)).join('\n');
    case 'photo':
      return formatter.formatMessage('answer.photoCount', { count: value.length });
    case 'signature':
      return formatter.formatMessage('answer.signed');
  }
}

/** The empty string when there is no answer. */
export function formatValue(
  field: TemplateField,
  value: ReportValue | undefined,
  formatter: Formatter,
): string {
  const answer = readAnswer(field, value);
  return answer ? formatAnswer(answer, formatter) : '';
}

/** The empty string for a field without a normal range. */
export function describeNormalRange(field: TemplateField, formatter: Formatter): string {
  const { formatMessage, formatUngroupedNumber } = formatter;
  const { normalMin, normalMax } = field;
  if (normalMax === undefined) {
    return normalMin === undefined
      ? ''
      : formatMessage('answer.normalFrom', { min: formatReading(normalMin, field, formatter) });
  }
  const max = formatReading(normalMax, field, formatter);
  return normalMin === undefined
    ? formatMessage('answer.normalUpTo', { max })
    : formatMessage('answer.normalRange', { min: formatUngroupedNumber(normalMin), max });
}

/** "CO is 450 ppm. Normal is up to 200 ppm." */
export function describeFlag({ answer, reason }: Flag, formatter: Formatter): string {
  const { label } = answer.field;
  const text = formatAnswer(answer, formatter);
  if (reason === 'answer') {
    return /[?:]$/.test(label)
      ? `${label} ${text}`
      : formatter.formatMessage('answer.labelledValue', { label, value: text });
  }
  const reading = formatter.formatMessage('answer.flaggedReading', { label, value: text });
  return `${reading} ${describeNormalRange(answer.field, formatter)}`;
}

/** "450 ppm, above normal". */
export function formatFlaggedAnswer({ answer, reason }: Flag, formatter: Formatter): string {
  const value = formatAnswer(answer, formatter);
  if (reason === 'answer') {
    return value;
  }
  const code = reason === 'above' ? 'answer.aboveNormal' : 'answer.belowNormal';
  return formatter.formatMessage(code, { value });
}
