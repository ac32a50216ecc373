import { isOverdue } from '@crewdocket/domain/rules/workStatus';
import { compact } from 'es-toolkit/array/compact';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import type { TextColor } from '@/components/ui/textColor';
import { useFormatter } from '@/contexts/FormatterContext';
import type { AgendaItem } from '@/lib/phone/agenda/agendaRows';

interface IconLineProps {
  icon: IconName;
  /** Joined with a middle dot. The line is omitted when every part is empty. */
  parts: readonly (string | undefined)[];
  color?: TextColor;
}

export function IconLine({ icon, parts, color = 'muted' }: IconLineProps) {
  const text = compact(parts).join(' · ');
  if (text === '') {
    return null;
  }
  return (
    <Row>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="label" color={color} numberOfLines={2}>
        {text}
      </AppText>
    </Row>
  );
}

/** Marks an item with a change that the server has not confirmed. */
export function WaitingMark({ color = 'warning' }: { color?: TextColor }) {
  const { formatMessage } = useFormatter();
  return <IconLine icon="upload-cloud" parts={[formatMessage('sync.waiting')]} color={color} />;
}

/** "Overdue" replaces the status of work that nobody has started. */
export function WorkStatusChips({ item, now }: { item: AgendaItem; now: Date }) {
  if (!isOverdue(item, now)) {
    return <StatusChip status={item.status} />;
  }
  return (
    <>
      <StatusChip status="overdue" />
      {item.status === 'in_progress' && <StatusChip status="in_progress" />}
    </>
  );
}
