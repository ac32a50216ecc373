import type { AppointmentLink, WorkRequest } from '@crewdocket/domain/schemas/workRequest';

import { RecordLink } from '@/components/console/RecordLink';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { OUTCOME_DISPLAY } from '@/constants/appointmentOutcomes';
import { useFormatter } from '@/contexts/FormatterContext';
import { buildPlannerLink } from '@/lib/console/dashboard/links';

export function AppointmentTimeLink({ appointment }: { appointment: AppointmentLink }) {
  const { formatInstant } = useFormatter();
  return (
    <RecordLink href={buildPlannerLink({ appointment: appointment.id })}>
      {formatInstant(appointment.startsAt, 'dayTime')}
    </RecordLink>
  );
}

/** What the assignees said at the end of the appointment that `request` follows, if any. */
export function SourceAppointmentCard({ request }: { request: WorkRequest }) {
  const { sourceAppointment, followUpNotes } = request;
  const { formatInstant, formatMessage } = useFormatter();
  if (followUpNotes.length === 0) {
    return null;
  }

  return (
    <Card
      title="Previous visit"
      action={sourceAppointment && <AppointmentTimeLink appointment={sourceAppointment} />}
    >
      {followUpNotes.map(({ id, reason, text, authorName, createdAt }) => (
        <Column key={id} gap={2}>
          {text !== '' && <AppText selectable>{text}</AppText>}
          <AppText variant="caption" color="muted">
            {formatMessage(OUTCOME_DISPLAY[reason].labelCode)} · {authorName} ·{' '}
            {formatInstant(createdAt, 'dayMonthTime')}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}
