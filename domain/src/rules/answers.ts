// The one walk over a report. A field's kind decides what its value means, never the value's shape.
import type { ReportValue, ReportValues, Signature, TableRow } from '../schemas/report';
import type { TemplateField } from '../schemas/template';

type TypedValue =
  | { kind: 'text' | 'longtext' | 'date' | 'time' | 'choice'; value: string }
  | { kind: 'number'; value: number }
  | { kind: 'bool'; value: boolean }
  | { kind: 'checklist' | 'photo'; value: string[] }
  | { kind: 'table'; value: TableRow[] }
  | { kind: 'signature'; value: Signature };

export type Answer = TypedValue & { field: TemplateField };

export interface Section {
  /** Undefined for the fields that precede the first section. */
  heading: TemplateField | undefined;
  fields: TemplateField[];
}

/** `false` and `0` are answers. Blank text, an empty list and an empty signature are not. */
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
  return typeof value !== 'object' || value.strokes.some((stroke) => stroke.length > 0);
}

export function isBlankRow(row: TableRow): boolean {
  return !Object.values(row).some(isAnswered);
}

// Each of the next three reads the value of a field whose kind the caller knows.

export function readStrings(value: ReportValue | undefined): string[] {
  return Array.isArray(value) ? value.filter((item) => typeof item === 'string') : [];
}

export function readRows(value: ReportValue | undefined): TableRow[] {
  return Array.isArray(value) ? value.filter((item) => typeof item === 'object') : [];
}

export function readSignature(value: ReportValue | undefined): Signature | null {
  return typeof value === 'object' && !Array.isArray(value) ? value : null;
}

function readTypedValue({ kind }: TemplateField, value?: ReportValue): TypedValue | null {
  switch (kind) {
    case 'text':
    case 'longtext':
    case 'date':
    case 'time':
    case 'choice':
      return typeof value === 'string' ? { kind, value } : null;
    case 'number':
      return typeof value === 'number' ? { kind, value } : null;
    case 'bool':
      return typeof value === 'boolean' ? { kind, value } : null;
    case 'checklist':
    case 'photo':
      return { kind, value: readStrings(value) };
    case 'table':
      return { kind, value: readRows(value) };
    case 'signature': {
      const signature = readSignature(value);
      return signature && { kind, value: signature };
    }
    case 'section':
      return null;
  }
}

/** Undefined when `value` is blank or does not suit the field. A table's column is a field too. */
export function readAnswer(field: TemplateField, value?: ReportValue): Answer | undefined {
  const typedValue = readTypedValue(field, value);
  return typedValue && isAnswered(typedValue.value) ? { ...typedValue, field } : undefined;
}

/** The fields and sections that no condition hides. A hidden field's answer meets no condition. */
export function listShownFields(
  fields: readonly TemplateField[],
  values: ReportValues,
): TemplateField[] {
  const shownFields = new Map<string, TemplateField>();
  let isSectionShown = true;

  for (const field of fields) {
    const { condition } = field;
    const isConditionMet =
      condition === undefined ||
      (shownFields.has(condition.key) &&
        condition.answers.some((answer) => answer === values[condition.key]));
    if (field.kind === 'section') {
      isSectionShown = isConditionMet;
    }
    if (isSectionShown && isConditionMet) {
      shownFields.set(field.key, field);
    }
  }
  return [...shownFields.values()];
}

/** The answers to the shown fields, in template order. */
export function listAnswers(fields: readonly TemplateField[], values: ReportValues): Answer[] {
  return readAnswers(listShownFields(fields, values), values);
}

/** The answers to `fields` whatever their conditions, or the cells of a table's row. */
export function readAnswers(fields: readonly TemplateField[], values: ReportValues): Answer[] {
  return fields.flatMap((field) => readAnswer(field, values[field.key]) ?? []);
}

export function hasSignature(fields: readonly TemplateField[], values: ReportValues): boolean {
  return listAnswers(fields, values).some(({ kind }) => kind === 'signature');
}

export function listUnansweredFields(
  fields: readonly TemplateField[],
  values: ReportValues,
): TemplateField[] {
  return listShownFields(fields, values).filter(
    ({ key, kind }) => kind !== 'section' && !isAnswered(values[key]),
  );
}

export function splitIntoSections(fields: readonly TemplateField[]): Section[] {
  const sections: Section[] = [{ heading: undefined, fields: [] }];
  for (const field of fields) {
    if (field.kind === 'section') {
      sections.push({ heading: field, fields: [] });
    } else {
      sections.at(-1)?.fields.push(field);
    }
  }
  return sections;
}

/** `listAnswers` by section, without the sections that have no answer. */
export function listAnsweredSections(fields: readonly TemplateField[], values: ReportValues) {
  return splitIntoSections(listShownFields(fields, values))
    .map((section) => ({ heading: section.heading, answers: readAnswers(section.fields, values) }))
    .filter(({ answers }) => answers.length > 0);
}

/** The distinct photos in template order, with those that a draft keeps in hidden fields. */
export function listPhotoHashes(fields: readonly TemplateField[], values: ReportValues): string[] {
  const hashes = readAnswers(fields, values).flatMap(({ kind, value }) =>
    kind === 'photo' ? value : [],
  );
  return [...new Set(hashes)];
}
