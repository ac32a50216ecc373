import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRunningEntry } from '@/hooks/phone/hours';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { findAssignee } from '@/lib/phone/agenda/assignees';
import { formatRunningTime } from '@/lib/phone/agenda/durationText';

import { StartButton } from './StartButton';

/** The user's own time on the appointment. Stop is in the clock bar, so Start never replaces it. */
export function ClockCard({ appointment }: { appointment: Appointment }) {
  const { user } = useAccount();
  const now = useCurrentTime();
  const formatter = useFormatter();
  const { formatInstant, formatMessage } = formatter;
  const runningEntry = useRunningEntry();
  const { startedAt, clockStartedAt } = findAssignee(appointment, user.id) ?? {};

  function formatStart(instant: string): string {
    return formatInstant(instant, isSameDay(instant, now) ? 'time' : 'dayTime');
  }

  if (clockStartedAt) {
    return (
      <Card style={styles.card}>
        <Column fill>
          <AppText variant="subheading" color="success">
            {formatMessage('agenda.working', {
              duration: formatRunningTime(clockStartedAt, now, formatter),
            })}
          </AppText>
          <AppText variant="label" color="muted">
            {formatMessage('work.started', { time: formatStart(clockStartedAt) })}
          </AppText>
        </Column>
      </Card>
    );
  }

  const isTravelling = runningEntry?.appointmentId === appointment.id;
  return (
    appointment.status === 'in_progress' && (
      <Card style={styles.card}>
        <Column fill>
          <AppText variant="subheading">
            {isTravelling ? formatMessage('work.onTheWay') : formatMessage('work.clockStopped')}
          </AppText>
          <AppText variant="label" color="muted">
            {startedAt
              ? formatMessage('work.firstStarted', { time: formatStart(startedAt) })
              : formatMessage('work.notStarted')}
          </AppText>
        </Column>
        <StartButton appointment={appointment} variant="secondary" />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
});
