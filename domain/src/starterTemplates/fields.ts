// The parts from which the starter templates are built.
import type { Translator } from '../i18n/translator';
import type { StarterTemplate } from '../schemas/namedTemplate';
import type { TemplateField } from '../schemas/template';
import type { FieldKind } from '../schemas/templateField';

export type TemplateContent = Pick<StarterTemplate, 'name' | 'durationMinutes' | 'fields'>;

type Settings = Partial<Omit<TemplateField, 'key' | 'label' | 'kind'>>;

export function defineField<Kind extends FieldKind>(
  kind: Kind,
  key: string,
  label: string,
  settings: Settings = {},
) {
  return { key, label, kind, required: false, options: [], ...settings };
}

export function buildCommonFields(formatMessage: Translator['formatMessage']) {
  const photos = defineField('photo', 'photos', formatMessage('starter.photos'));
  const signedBy = defineField('text', 'signed_by', formatMessage('starter.signedBy'));

  return {
    photos,
    signedBy,
    workDone: defineField('longtext', 'work_done', formatMessage('starter.workDone'), {
      required: true,
    }),
    model: defineField('text', 'model', formatMessage('starter.model')),
    serialNumber: defineField('text', 'serial_number', formatMessage('starter.serialNumber')),

    materialsAndPhotos: [
      defineField('section', 'materials_section', formatMessage('starter.materialsAndPhotos')),
      defineField('table', 'material_rows', formatMessage('starter.materials'), {
        columns: [
          defineField('text', 'item', formatMessage('starter.item'), { required: true }),
          defineField('number', 'quantity', formatMessage('starter.quantity')),
        ],
      }),
      photos,
    ],

    /** `statement` is what the client reads above the line. */
    defineSignOff: (statement: string): TemplateField[] => [
      defineField('section', 'signature_section', formatMessage('answer.signature')),
      signedBy,
      defineField('signature', 'signature', statement),
    ],
  };
}
