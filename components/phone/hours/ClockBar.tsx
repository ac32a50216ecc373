import {
  createMessage,
  type MessageOrText,
  type PlainMessageCode,
} from '@crewdocket/domain/i18n/message';
import type { DerivedEntry } from '@crewdocket/domain/rules/hours/derivedEntry';
import { getSubjectText } from '@crewdocket/domain/rules/hours/entryText';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useAppTheme } from '@/contexts/AppearanceContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useAppointment } from '@/hooks/phone/agenda';
import { useRunningEntry } from '@/hooks/phone/hours';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatRunningTime } from '@/lib/phone/agenda/durationText';
import { queueClockStop } from '@/lib/phone/hours/queueTime';
import { showErrorToast } from '@/lib/toasts';

const WARNINGS_BY_STATUS: Partial<Record<Appointment['status'], PlainMessageCode>> = {
  done: 'hours.clockOnDone',
  cancelled: 'hours.clockOnCancelled',
};

function getWarning(
  entry: DerivedEntry,
  appointment: Appointment | undefined,
): PlainMessageCode | undefined {
  if (appointment !== undefined) {
    return WARNINGS_BY_STATUS[appointment.status];
  }
  return entry.appointmentId === null ? undefined : 'hours.clockOnRemoved';
}

function getClockText(entry: DerivedEntry): MessageOrText {
  const destination = entry.client || entry.title;
  return entry.kind === 'travel' && destination !== ''
    ? createMessage('hours.travellingTo', { destination })
    : getSubjectText(entry);
}

function RunningClock({ entry }: { entry: DerivedEntry }) {
  const engine = useEngine();
  const formatter = useFormatter();
  const { formatMessage, renderMessage } = formatter;
  const now = useCurrentTime();
  const { tones } = useAppTheme();
  const warning = getWarning(entry, useAppointment(entry.appointmentId ?? ''));
  const tone = warning === undefined ? 'success' : 'warning';

  return (
    <Row
      role="group"
      aria-label={formatMessage('hours.runningClock')}
      style={[styles.bar, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name="clock" color={tone} />
      <Column fill>
        <AppText variant="label" color={tone} numberOfLines={2}>
          <AppText variant="label" weight="bold" color={tone}>
            {formatRunningTime(entry.startedAt, now, formatter)}
          </AppText>
          {' · '}
          {renderMessage(getClockText(entry))}
        </AppText>
        {warning !== undefined && (
          <AppText variant="caption" color={tone}>
            {formatMessage(warning)}
          </AppText>
        )}
      </Column>
      <Button
        small
        label={formatMessage('hours.stop')}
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
