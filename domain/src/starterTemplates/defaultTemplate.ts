import { buildCommonFields, defineField, type TemplateContent } from './fields';
import type { Translator } from '../i18n/translator';

/** Version 1 of every company's first template. It suits any trade without editing. */
export function buildDefaultTemplate({ formatMessage }: Translator): TemplateContent {
  const common = buildCommonFields(formatMessage);
  return {
    name: formatMessage('starter.workReport'),
    durationMinutes: null,
    fields: [
      common.workDone,
      defineField('longtext', 'materials', formatMessage('starter.materialsUsed')),
      defineField('bool', 'follow_up', formatMessage('starter.followUp')),
      common.photos,
      common.signedBy,
      defineField('signature', 'signature', formatMessage('starter.clientSignature')),
    ],
  };
}
