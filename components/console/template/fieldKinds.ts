import type { FieldKind } from '@crewdocket/domain/schemas/templateField';

import type { IconName } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/inputProps';
import { generateId } from '@/lib/console/generateId';

export const FIELD_KIND_DISPLAY: Record<FieldKind, { label: string; icon: IconName }> = {
  text: { label: 'Text', icon: 'type' },
  longtext: { label: 'Long text', icon: 'align-left' },
  number: { label: 'Number', icon: 'hash' },
  date: { label: 'Date', icon: 'calendar' },
  time: { label: 'Time', icon: 'clock' },
  bool: { label: 'Yes or no', icon: 'toggle-right' },
  choice: { label: 'Choice', icon: 'list' },
  checklist: { label: 'Checklist', icon: 'check-square' },
  table: { label: 'Table', icon: 'grid' },
  photo: { label: 'Photos', icon: 'camera' },
  signature: { label: 'Signature', icon: 'pen-tool' },
  section: { label: 'Section', icon: 'layout' },
};

export function listKindOptions(kinds: readonly FieldKind[]): Option[] {
  return kinds.map((kind) => ({ value: kind, label: FIELD_KIND_DISPLAY[kind].label }));
}

/** A random key is never that of a removed field, whose answers exports keep in their own column. */
export function createBlankField<Kind extends FieldKind>(kind: Kind) {
  return { key: generateId(), label: '', kind, required: false, options: [] };
}

export function getFieldName(label: string): string {
  return label.trim() || 'Untitled field';
}
