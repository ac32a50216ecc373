import type { FieldKind } from '@crewdocket/domain/schemas/template';

import type { IconName } from '@/components/ui/Icon';

export const FIELD_KIND_DISPLAY: Record<FieldKind, { label: string; icon: IconName }> = {
  text: { label: 'Text', icon: 'type' },
  longtext: { label: 'Long text', icon: 'align-left' },
  number: { label: 'Number', icon: 'hash' },
  date: { label: 'Date', icon: 'calendar' },
  time: { label: 'Time', icon: 'clock' },
  bool: { label: 'Yes or no', icon: 'toggle-right' },
  choice: { label: 'Choice', icon: 'list' },
  photo: { label: 'Photos', icon: 'camera' },
  signature: { label: 'Signature', icon: 'pen-tool' },
};

export function getFieldName(label: string): string {
  return label.trim() || 'Untitled field';
}
