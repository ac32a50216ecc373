import type { Priority } from '@crewdocket/domain/schemas/activity';

import { PRIORITY_DISPLAY, STATUS_DISPLAY } from '@/constants/statuses';

import { Chip } from './Chip';

export function StatusChip({ status }: { status: keyof typeof STATUS_DISPLAY }) {
  return <Chip dot {...STATUS_DISPLAY[status]} />;
}

export function PriorityTag({ priority }: { priority: Priority }) {
  return <Chip square {...PRIORITY_DISPLAY[priority]} />;
}
