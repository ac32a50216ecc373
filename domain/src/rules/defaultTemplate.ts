import type { TemplateField } from '../schemas/template';

export const DEFAULT_TEMPLATE_NAME = 'Work report';

/** Version 1 of every company's first template. It suits any trade without editing. */
export const DEFAULT_TEMPLATE_FIELDS: TemplateField[] = [
  { key: 'work_done', label: 'Work done', kind: 'longtext', required: true, options: [] },
  { key: 'materials', label: 'Materials used', kind: 'longtext', required: false, options: [] },
  { key: 'follow_up', label: 'Follow-up needed?', kind: 'bool', required: false, options: [] },
  { key: 'photos', label: 'Photos', kind: 'photo', required: false, options: [] },
  { key: 'signed_by', label: 'Signed by', kind: 'text', required: false, options: [] },
  { key: 'signature', label: 'Client signature', kind: 'signature', required: false, options: [] },
];
