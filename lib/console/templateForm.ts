import { formatNumberInput, parseNumberInput } from '@crewdocket/domain/rules/numberInput';
import { templateInputSchema, type ReportTemplate } from '@crewdocket/domain/schemas/template';
import {
  hasOptions,
  listUnsupportedSettings,
  type FieldKind,
  type FixedAnswer,
  type NUMBER_BOUNDS,
  type TableColumn,
  type TemplateField,
} from '@crewdocket/domain/schemas/templateField';
import { omit } from 'es-toolkit/object/omit';
import { omitBy } from 'es-toolkit/object/omitBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';
import { z } from 'zod';

interface FieldBasics<Kind extends FieldKind> {
  key: string;
  label: string;
  kind: Kind;
  required: boolean;
  /** In the editor, the lines as typed, including blank ones. */
  options: string[];
}

/** Holds every setting as typed, whatever the kind, so that a change of kind can be taken back. */
export interface EditableField
  extends FieldBasics<FieldKind>, Record<(typeof NUMBER_BOUNDS)[number], string> {
  /** An empty `key` means that the field is always shown. */
  condition: { key: string; answers: FixedAnswer[] };
  instructions: string;
  unit: string;
  flaggedAnswers: FixedAnswer[];
  columns: TableColumn[];
}

export interface TemplateFormValues {
  fields: EditableField[];
  /** The version that the edit started from. A form value, so that a restored draft keeps it. */
  base: Pick<ReportTemplate, 'version' | 'fields'>;
}

function formatBound(bound: number | undefined): string {
  return bound === undefined ? '' : formatNumberInput(bound, '.');
}

/** NaN for text that is no number, which the schema then refuses. */
function parseBound(text: string): number | undefined {
  if (text.trim() === '') {
    return undefined;
  }
  const result = parseNumberInput(text, '.');
  return 'value' in result ? result.value : NaN;
}

export function toEditableField(field: TemplateField): EditableField {
  return {
    condition: { key: '', answers: [] },
    instructions: '',
    unit: '',
    flaggedAnswers: [],
    columns: [],
    ...field,
    min: formatBound(field.min),
    max: formatBound(field.max),
    normalMin: formatBound(field.normalMin),
    normalMax: formatBound(field.normalMax),
  };
}

export function buildFormValues({ version, fields }: ReportTemplate): TemplateFormValues {
  return { fields: fields.map(toEditableField), base: { version, fields } };
}

function normalizeBasics<Kind extends FieldKind>(field: FieldBasics<Kind>): FieldBasics<Kind> {
  const { key, kind } = field;
  const lines = hasOptions(kind) ? field.options : [];
  return {
    key,
    kind,
    label: field.label.trim(),
    required: field.required && kind !== 'section',
    options: lines.map((line) => line.trim()).filter((line) => line !== ''),
  };
}

/** The field as it is saved: with only the settings that are in use and suit its kind. */
export function normalizeField(field: EditableField): TemplateField {
  const settings = {
    condition: field.condition.key === '' ? undefined : field.condition,
    instructions: field.instructions.trim() || undefined,
    unit: field.unit.trim() || undefined,
    min: parseBound(field.min),
    max: parseBound(field.max),
    normalMin: parseBound(field.normalMin),
    normalMax: parseBound(field.normalMax),
    flaggedAnswers: field.flaggedAnswers.length > 0 ? field.flaggedAnswers : undefined,
    columns: field.columns.map(normalizeBasics),
  };
  const usedSettings = omitBy(omit(settings, listUnsupportedSettings(field.kind)), isUndefined);
  // A copy, because the form changes its values in place.
  return { ...normalizeBasics(field), ...structuredClone(usedSettings) };
}

export function hasChanges({ fields, base }: TemplateFormValues): boolean {
  return !isEqual(fields.map(normalizeField), base.fields.map(toEditableField).map(normalizeField));
}

export const templateFormSchema = z
  .custom<TemplateFormValues>()
  .transform(({ fields, base }): z.input<typeof templateInputSchema> => ({
    fields: fields.map(normalizeField),
    baseVersion: base.version,
  }))
  .pipe(templateInputSchema);
