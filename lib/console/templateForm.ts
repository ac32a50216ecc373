import {
  templateInputSchema,
  type ReportTemplate,
  type TemplateField,
} from '@crewdocket/domain/schemas/template';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

export interface TemplateFormValues {
  /** `options` holds the lines as typed, including blank ones, whatever the kind. */
  fields: TemplateField[];
  /** The version that the edit started from. A form value, so that a restored draft keeps it. */
  base: Pick<ReportTemplate, 'version' | 'fields'>;
}

export function buildFormValues({ version, fields }: ReportTemplate): TemplateFormValues {
  return { fields, base: { version, fields } };
}

export function normalizeField(field: TemplateField): TemplateField {
  const lines = field.kind === 'choice' ? field.options : [];
  const options = lines.map((line) => line.trim()).filter((line) => line !== '');
  return { ...field, label: field.label.trim(), options };
}

export function hasChanges({ fields, base }: TemplateFormValues): boolean {
  return !isEqual(fields.map(normalizeField), base.fields);
}

export const templateFormSchema = z
  .custom<TemplateFormValues>()
  .transform(({ fields, base }): z.input<typeof templateInputSchema> => ({
    fields: fields.map(normalizeField),
    baseVersion: base.version,
  }))
  .pipe(templateInputSchema);
