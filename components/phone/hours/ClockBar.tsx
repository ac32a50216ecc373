import type { DerivedEntry } from '@crewdocket/domain/rules/hours/derivedEntry';
import { describeSubject } from '@crewdocket/domain/rules/hours/entryText';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useAppTheme } from '@/contexts/AppearanceContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useAppointment } from '@/hooks/phone/agenda';
import { useRunningEntry } from '@/hooks/phone/hours';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatRunningTime } from '@/lib/phone/agenda/nextJob';
import { queueClockStop } from '@/lib/phone/hours/queueTime';
import { showErrorToast } from '@/lib/toasts';

const WARNINGS_BY_STATUS: Partial<Record<Appointment['status'], string>> = {
  done: 'This job is done, and your clock still runs.',
  cancelled: 'This job was cancelled, and your clock still runs.',
};

function getWarning(entry: DerivedEntry, appointment: Appointment | undefined) {
  if (appointment !== undefined) {
    return WARNINGS_BY_STATUS[appointment.status];
  }
  return entry.appointmentId === null ? undefined : 'This job is no longer on your agenda.';
}

function describeActivity(entry: DerivedEntry): string {
  const destination = entry.client || entry.title;
  return entry.kind === 'travel' && destination !== ''
    ? `On the way to ${destination}`
    : describeSubject(entry);
}

function RunningClock({ entry }: { entry: DerivedEntry }) {
  const engine = useEngine();
  const now = useCurrentTime();
  const { tones } = useAppTheme();
  const warning = getWarning(entry, useAppointment(entry.appointmentId ?? ''));
  const tone = warning === undefined ? 'success' : 'warning';

  return (
    <Row
      role="group"
      aria-label="Running clock"
      style={[styles.bar, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name="clock" color={tone} />
      <Column fill>
        <AppText variant="label" color={tone} numberOfLines={2}>
          <AppText variant="label" weight="bold" color={tone}>
            {formatRunningTime(entry.startedAt, now)}
          </AppText>
          {' · '}
          {describeActivity(entry)}
        </AppText>
        {warning !== undefined && (
          <AppText variant="caption" color={tone}>
            {warning}
          </AppText>
        )}
      </Column>
      <Button
        small
        label="Stop"
        icon="square"
        variant="secondary"
        onPress={() => void queueClockStop(engine).catch(showErrorToast)}
      />
    </Row>
  );
}

/** The user's running clock, whatever has become of its appointment. */
export function ClockBar() {
  const entry = useRunningEntry();
  return entry && <RunningClock entry={entry} />;
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 16, paddingRight: 8, paddingVertical: 4 },
});
