// The parts from which the starter templates are built.
import type { TemplateField } from '../schemas/template';
import type { FieldKind } from '../schemas/templateField';

export interface StarterTemplate {
  name: string;
  description: string;
  durationMinutes: number | null;
  fields: TemplateField[];
}

type Settings = Partial<Omit<TemplateField, 'key' | 'label' | 'kind'>>;

export function defineField<Kind extends FieldKind>(
  kind: Kind,
  key: string,
  label: string,
  settings: Settings = {},
) {
  return { key, label, kind, required: false, options: [], ...settings };
}

export const WORK_DONE = defineField('longtext', 'work_done', 'Work done', { required: true });
export const MODEL = defineField('text', 'model', 'Make and model');
export const SERIAL_NUMBER = defineField('text', 'serial_number', 'Serial number');
export const PHOTOS = defineField('photo', 'photos', 'Photos');

export const MATERIALS_AND_PHOTOS = [
  defineField('section', 'materials_section', 'Materials and photos'),
  defineField('table', 'material_rows', 'Materials', {
    columns: [
      defineField('text', 'item', 'Item', { required: true }),
      defineField('number', 'quantity', 'Quantity'),
    ],
  }),
  PHOTOS,
];

/** `statement` is what the client reads above the line. */
export function defineSignOff(statement: string): TemplateField[] {
  return [
    defineField('section', 'signature_section', 'Signature'),
    defineField('text', 'signed_by', 'Signed by'),
    defineField('signature', 'signature', statement),
  ];
}

export const SIGN_OFF = defineSignOff('I confirm that the work described above was carried out.');
