import type { AppointmentLink } from '@crewdocket/domain/schemas/workRequest';
import { useRouter } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { OUTCOME_DISPLAY } from '@/constants/visitOutcomes';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppointment } from '@/hooks/phone/agenda';
import { useReturnVisit } from '@/hooks/phone/returnVisits';

import { LinkedText } from './LinkedText';

/** Draws nothing for a colleague's appointment, which this phone does not hold. */
function SourceButton({ source }: { source: AppointmentLink }) {
  const router = useRouter();
  const isOnPhone = useAppointment(source.id) !== undefined;
  return (
    isOnPhone && (
      <Button
        small
        label="Open the previous visit"
        variant="secondary"
        onPress={() => router.push(`/appointments/${source.id}`)}
      />
    )
  );
}

export function ReturnVisitCard({ appointmentId }: { appointmentId: string }) {
  const { formatInstant } = useFormatter();
  const returnVisit = useReturnVisit(appointmentId);
  if (returnVisit === undefined) {
    return null;
  }
  const { followUpNotes, sourceAppointment } = returnVisit;

  return (
    <>
      <SectionTitle>Return visit</SectionTitle>
      <Card>
        {followUpNotes.map(({ id, reason, text, authorName, createdAt }) => (
          <Column key={id} gap={2}>
            <AppText weight="semibold">{OUTCOME_DISPLAY[reason].label}</AppText>
            {text !== '' && <LinkedText text={text} />}
            <AppText variant="label" color="muted">
              {formatInstant(createdAt, 'date')} · {authorName}
            </AppText>
          </Column>
        ))}
        {sourceAppointment && <SourceButton source={sourceAppointment} />}
      </Card>
    </>
  );
}
