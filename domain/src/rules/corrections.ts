import { union } from 'es-toolkit/array/union';
import { zip } from 'es-toolkit/array/zip';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { createApiError, createInputError } from '../errors';
import type { Formatter } from '../format';
import { listAnswers, readRows } from './answers';
import { formatRow, formatValue } from './answerText';
import { assertValidValues } from './reportSubmission';
import type { PlainMessageCode } from '../i18n/message';
import { ENGLISH, type Translator } from '../i18n/translator';
import { headingSchema, type Heading } from '../schemas/heading';
import type { ReportValue, ReportValues } from '../schemas/report';
import type { Correction, ReportDetails } from '../schemas/reportDetails';
import type { TemplateField } from '../schemas/template';

const HEADING_LABEL_CODES: Record<keyof Heading, PlainMessageCode> = {
  title: 'common.title',
  client: 'common.client',
  address: 'common.address',
  project: 'common.project',
};
export const HEADING_LABELS = mapValues(HEADING_LABEL_CODES, (code) => ENGLISH.formatMessage(code));

export const HEADING_KEYS = headingSchema.keyof().options;

type Edits = Pick<Correction, 'heading' | 'values'>;

/** `before` or `after` is the empty string where there was or is no answer. */
interface CorrectedText {
  label: string;
  before: string;
  after: string;
}

export function getCurrentValues(
  report: Pick<ReportDetails, 'values' | 'correctedValues'>,
): ReportValues {
  return report.correctedValues ?? report.values;
}

/** Photos and signatures come only from the site. */
export function isCorrectable({ kind }: TemplateField): boolean {
  return kind !== 'photo' && kind !== 'signature';
}

/** The parts of `after` that differ from `before`. */
export function diffHeadings(before: Heading, after: Heading): Partial<Heading> {
  return pick(
    after,
    HEADING_KEYS.filter((key) => before[key] !== after[key]),
  );
}

/** The answers of `after` that differ from `before`, with null for a removed one. */
export function diffValues(before: ReportValues, after: ReportValues): ReportValues {
  const changedKeys = union(Object.keys(before), Object.keys(after)).filter(
    (key) => !isEqual(before[key], after[key]),
  );
  return Object.fromEntries(changedKeys.map((key) => [key, after[key] ?? null]));
}

export function pickShownAnswers(
  fields: readonly TemplateField[],
  values: ReportValues,
): ReportValues {
  const answers = listAnswers(fields, values);
  return Object.fromEntries(answers.map(({ field, value }) => [field.key, value]));
}

/** Returns the report's content after `edits` and what differs in it, or throws the refusal. */
export function applyCorrection(
  fields: readonly TemplateField[],
  report: Pick<ReportDetails, 'heading' | 'values' | 'correctedValues'>,
  edits: Edits,
): { heading: Heading; values: ReportValues; changes: Edits } {
  const fixedKeys = fields.filter((field) => !isCorrectable(field)).map(({ key }) => key);
  const editedFixedKey = fixedKeys.find((key) => key in edits.values);
  if (editedFixedKey !== undefined) {
    throw createInputError({
      [`values.${editedFixedKey}`]: 'Photos and signatures cannot be corrected',
    });
  }

  // A photo or signature that one correction hid returns when another shows its field again.
  const currentValues = pickShownAnswers(fields, getCurrentValues(report));
  const mergedValues = { ...pick(report.values, fixedKeys), ...currentValues, ...edits.values };
  const values = pickShownAnswers(fields, mergedValues);
  assertValidValues(
    fields.map((field) => (isCorrectable(field) ? field : { ...field, required: false })),
    { ...values, ...edits.values },
  );

  const heading = { ...report.heading, ...edits.heading };
  const changes = {
    heading: diffHeadings(report.heading, heading),
    values: diffValues(currentValues, values),
  };
  if (isEqual(changes, { heading: {}, values: {} })) {
    throw createApiError('invalid_input', { message: 'Change an answer or the heading first.' });
  }
  return { heading, values, changes };
}

export function describeCorrectedText(
  { label, before, after }: CorrectedText,
  { formatMessage }: Translator,
): string {
  const empty = formatMessage('answer.empty');
  const value = `${before || empty} → ${after || empty}`;
  return formatMessage('answer.labelledValue', { label, value });
}

function listCorrectedRows(
  label: string,
  rowsBefore: string[],
  rowsAfter: string[],
  { formatMessage }: Translator,
) {
  const [remainingBefore, remainingAfter] = [[...rowsBefore], [...rowsAfter]];
  // Equal last rows are dropped, so that a removed row does not count as a change to all below it.
  while (remainingBefore.length > 0 && remainingBefore.at(-1) === remainingAfter.at(-1)) {
    remainingBefore.pop();
    remainingAfter.pop();
  }
  return zip(remainingBefore, remainingAfter).flatMap(([before = '', after = ''], index) =>
    before === after
      ? []
      : { label: formatMessage('answer.tableRow', { label, row: index + 1 }), before, after },
  );
}

/** One text for an answer, or one for each changed row of a table. */
function listCorrectedTexts(
  field: TemplateField,
  before: ReportValue | undefined,
  after: ReportValue | undefined,
  formatter: Formatter,
): CorrectedText[] {
  const { kind, label } = field;
  const formatRows = (value?: ReportValue) =>
    readRows(value).map((row) => formatRow(field, row, formatter));
  const formatText = (value?: ReportValue) => formatValue(field, value, formatter);

  return kind === 'table'
    ? listCorrectedRows(label, formatRows(before), formatRows(after), formatter)
    : [{ label, before: formatText(before), after: formatText(after) }];
}

/** Each correction, oldest first, with the texts that it changed. */
export function describeCorrections(
  fields: readonly TemplateField[],
  report: Pick<ReportDetails, 'submittedHeading' | 'values' | 'corrections'>,
  formatter: Formatter,
): (Correction & { texts: CorrectedText[] })[] {
  let heading = report.submittedHeading;
  let { values } = report;

  return report.corrections.map((correction) => {
    const headingTexts = HEADING_KEYS.filter((key) => key in correction.heading).map((key) => ({
      label: formatter.formatMessage(HEADING_LABEL_CODES[key]),
      before: heading[key],
      after: correction.heading[key] ?? '',
    }));
    const answerTexts = fields
      .filter(({ key }) => key in correction.values)
      .flatMap((field) =>
        listCorrectedTexts(field, values[field.key], correction.values[field.key], formatter),
      );
    heading = { ...heading, ...correction.heading };
    values = { ...values, ...correction.values };
    return { ...correction, texts: [...headingTexts, ...answerTexts] };
  });
}
