import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useWorkActions } from '@/hooks/phone/agenda';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { findAssignee } from '@/lib/phone/agenda/assignees';
import { formatRunningTime } from '@/lib/phone/agenda/nextJob';
import { showErrorToast } from '@/lib/toasts';

/** The user's own time on the appointment. A clock can outlast a colleague's Mark done. */
export function ClockCard({ appointment }: { appointment: Appointment }) {
  const { user } = useAccount();
  const now = useCurrentTime();
  const { formatInstant } = useFormatter();
  const { startAppointment, stopClock } = useWorkActions();
  const { startedAt, clockStartedAt } = findAssignee(appointment, user.id) ?? {};

  function formatStart(instant: string): string {
    return isSameDay(instant, now)
      ? `at ${formatInstant(instant, 'time')}`
      : `on ${formatInstant(instant, 'dayTime')}`;
  }

  if (clockStartedAt) {
    return (
      <Card style={styles.card}>
        <Column fill>
          <AppText variant="subheading" color="success">
            Working, {formatRunningTime(clockStartedAt, now)}
          </AppText>
          <AppText variant="label" color="muted">
            Started {formatStart(clockStartedAt)}
          </AppText>
        </Column>
        <Button
          label="Stop"
          icon="square"
          variant="secondary"
          onPress={() => void stopClock(appointment.id).catch(showErrorToast)}
        />
      </Card>
    );
  }
  if (appointment.status !== 'in_progress') {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Column fill>
        <AppText variant="subheading">Your clock is stopped</AppText>
        <AppText variant="label" color="muted">
          {startedAt ? `First started ${formatStart(startedAt)}` : 'You have not started yet'}
        </AppText>
      </Column>
      <Button
        label="Start"
        icon="play"
        variant="secondary"
        onPress={() => void startAppointment(appointment.id).catch(showErrorToast)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
});
