import type { Priority } from '@crewdocket/domain/schemas/activity';

import { PRIORITY_DISPLAY, STATUS_DISPLAY } from '@/constants/statuses';
import { useFormatter } from '@/contexts/FormatterContext';

import { Chip } from './Chip';

export function StatusChip({ status }: { status: keyof typeof STATUS_DISPLAY }) {
  const { formatMessage } = useFormatter();
  const { labelCode, tone } = STATUS_DISPLAY[status];
  return <Chip dot label={formatMessage(labelCode)} tone={tone} />;
}

export function PriorityTag({ priority }: { priority: Priority }) {
  const { formatMessage } = useFormatter();
  const { labelCode, tone } = PRIORITY_DISPLAY[priority];
  return <Chip square label={formatMessage(labelCode)} tone={tone} />;
}
