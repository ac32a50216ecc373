import { useRouter, type Href } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';
import { buildOverdueRows } from '@/lib/phone/agenda/agendaRows';
import { listHeldKeys } from '@/lib/phone/outbox/heldEntries';

function AttentionLink({ label, href }: { label: string; href: Href }) {
  const router = useRouter();
  const styles = useStyles();

  return (
    <Touchable style={styles.link} onPress={() => router.navigate(href)}>
      <Icon name="alert-circle" color="danger" />
      <AppText variant="label" weight="semibold" color="danger" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-right" color="danger" />
    </Touchable>
  );
}

export function OverdueLink({ now }: { now: Date }) {
  const { formatMessage } = useFormatter();
  const itemCount = buildOverdueRows(useStoredAgenda(), now).length;
  const label = formatMessage('agenda.overdueCount', { count: itemCount });
  return itemCount > 0 && <AttentionLink label={label} href="/overdue" />;
}

/** A report can be refused hours after Submit, when its author no longer looks at it. */
export function FailedReportsLink() {
  const { formatMessage } = useFormatter();
  const reportCount = useEngineState(
    ({ reports }) => reports.filter(({ status }) => status === 'needs_attention').length,
  );
  const label = formatMessage('agenda.failedReportCount', { count: reportCount });
  return reportCount > 0 && <AttentionLink label={label} href="/reports" />;
}

export function RefusedAppointmentLinks() {
  const { formatMessage } = useFormatter();
  const heldIds = useEngineState(({ actions }) => listHeldKeys(actions));
  const appointments = useStoredAgenda().appointments.filter(({ id }) => heldIds.includes(id));
  return appointments.map(({ id, title }) => (
    <AttentionLink
      key={id}
      label={formatMessage('agenda.appointmentNotSent', { title })}
      href={`/appointments/${id}`}
    />
  ));
}

const useStyles = createStyles(({ tones }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.chip,
    backgroundColor: tones.danger.tint,
  },
  label: { flex: 1 },
}));
