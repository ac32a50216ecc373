import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { PriorityTag } from '@/components/ui/StatusChip';
import { OUTCOME_DISPLAY } from '@/constants/appointmentOutcomes';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useOpenItem } from '@/hooks/phone/useOpenItem';
import type { AgendaItem } from '@/lib/phone/agenda/agendaRows';
import { getClockStart } from '@/lib/phone/agenda/assignees';
import type { AgendaActivity, AgendaAppointment } from '@/lib/phone/agenda/overlay';

import { IconLine, WaitingMark, WorkStatusChips } from './cardParts';

interface WorkCardProps {
  item: AgendaItem;
  now: Date;
  timeLabel: string;
  /** Drawn before the status. */
  tag?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

interface CardOptions {
  now: Date;
  showDay: boolean;
}

function WorkCard({ item, now, timeLabel, tag, onPress, children }: WorkCardProps) {
  const isCancelled = item.status === 'cancelled';
  return (
    <PressableCard style={styles.card} onPress={onPress}>
      <Row wrap justify="space-between">
        <Chip icon="clock" label={timeLabel} tone={isCancelled ? 'neutral' : 'info'} />
        <Row wrap>
          {tag}
          <WorkStatusChips item={item} now={now} />
        </Row>
      </Row>
      <AppText
        variant="subheading"
        color={isCancelled ? 'muted' : 'text'}
        numberOfLines={2}
        style={isCancelled && styles.cancelled}
      >
        {item.title}
      </AppText>
      {children}
      {item.isWaiting && <WaitingMark />}
    </PressableCard>
  );
}

export function AppointmentCard({
  appointment,
  now,
  showDay,
}: CardOptions & { appointment: AgendaAppointment }) {
  const { user } = useAccount();
  const { formatTimeSpan, formatMessage } = useFormatter();
  const openItem = useOpenItem();
  const { id, startsAt, endsAt, client, address } = appointment;
  const outcome = appointment.outcome && OUTCOME_DISPLAY[appointment.outcome];

  return (
    <WorkCard
      item={appointment}
      now={now}
      timeLabel={formatTimeSpan(startsAt, endsAt, { showDay })}
      onPress={() => openItem({ itemType: 'appointment', itemId: id })}
    >
      <IconLine icon="map-pin" parts={[client, address]} />
      {outcome && (
        <IconLine icon={outcome.icon} parts={[formatMessage(outcome.labelCode)]} color="warning" />
      )}
      {getClockStart(appointment, user.id) !== null && (
        <IconLine
          icon="play-circle"
          parts={[formatMessage('agenda.clockRunning')]}
          color="success"
        />
      )}
    </WorkCard>
  );
}

export function ActivityCard({
  activity,
  now,
  showDay,
}: CardOptions & { activity: AgendaActivity }) {
  const { formatInstant, formatMessage } = useFormatter();
  const openItem = useOpenItem();
  const { id, dueAt, priority, projectName } = activity;

  return (
    <WorkCard
      item={activity}
      now={now}
      timeLabel={formatMessage('agenda.due', {
        time: formatInstant(dueAt, showDay ? 'dayTime' : 'time'),
      })}
      tag={priority !== 'normal' && <PriorityTag priority={priority} />}
      onPress={() => openItem({ itemType: 'activity', itemId: id })}
    >
      <IconLine icon="folder" parts={[projectName]} />
      {activity.appointmentState?.isCancelled && (
        <IconLine
          icon="x-circle"
          parts={[formatMessage('agenda.linkedCancelled')]}
          color="warning"
        />
      )}
    </WorkCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
  cancelled: { textDecorationLine: 'line-through' },
});
