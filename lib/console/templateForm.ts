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
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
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

export function buildFormValues(template: ReportTemplate): TemplateFormValues {
  const fields = template.fields.map(toEditableField);
  return { fields, base: { version: template.version, fields: fields.map(normalizeField) } };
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
    // A copy, because the form changes its objects in place.
    condition: field.condition.key === '' ? undefined : { ...field.condition },
    instructions: field.instructions.trim() || undefined,
    unit: field.unit.trim() || undefined,
    min: parseBound(field.min),
    max: parseBound(field.max),
    normalMin: parseBound(field.normalMin),
    normalMax: parseBound(field.normalMax),
    flaggedAnswers: field.flaggedAnswers.length > 0 ? field.flaggedAnswers : undefined,
    columns: field.columns.map(normalizeBasics),
  };
  const unsupportedSettings: string[] = listUnsupportedSettings(field.kind);
  const usedSettings = pickBy(
    settings,
    (value, setting) => value !== undefined && !unsupportedSettings.includes(setting),
  );
  return { ...normalizeBasics(field), ...usedSettings };
}

export function hasChanges({ fields, base }: TemplateFormValues): boolean {
  return (
    fields.length !== base.fields.length ||
    fields.some((field, index) => !isEqual(normalizeField(field), base.fields[index]))
  );
}

export const templateFormSchema = z
  .custom<TemplateFormValues>()
  .transform(({ fields, base }): z.input<typeof templateInputSchema> => ({
    fields: fields.map(normalizeField),
    baseVersion: base.version,
  }))
  .pipe(templateInputSchema);
