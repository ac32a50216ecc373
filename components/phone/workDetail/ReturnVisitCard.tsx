import type { AppointmentLink } from '@crewdocket/domain/schemas/workRequest';
import { useRouter } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { OUTCOME_DISPLAY } from '@/constants/appointmentOutcomes';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppointment } from '@/hooks/phone/agenda';
import { useReturnVisit } from '@/hooks/phone/returnVisits';
import { formatPersonName } from '@/lib/phone/personName';

import { LinkedText } from './LinkedText';

/** Draws nothing for a colleague's appointment, which this phone does not hold. */
function SourceButton({ source }: { source: AppointmentLink }) {
  const { formatMessage } = useFormatter();
  const router = useRouter();
  const isOnPhone = useAppointment(source.id) !== undefined;
  return (
    isOnPhone && (
      <Button
        small
        label={formatMessage('work.openPreviousVisit')}
        variant="secondary"
        onPress={() => router.push(`/appointments/${source.id}`)}
      />
    )
  );
}

export function ReturnVisitCard({ appointmentId }: { appointmentId: string }) {
  const formatter = useFormatter();
  const { formatInstant, formatMessage } = formatter;
  const returnVisit = useReturnVisit(appointmentId);
  if (returnVisit === undefined) {
    return null;
  }
  const { followUpNotes, sourceAppointment } = returnVisit;

  return (
    <>
      <SectionTitle>{formatMessage('work.returnVisit')}</SectionTitle>
      <Card>
        {followUpNotes.map(({ id, reason, text, authorName, createdAt }) => (
          <Column key={id} gap={2}>
            <AppText weight="semibold">{formatMessage(OUTCOME_DISPLAY[reason].labelCode)}</AppText>
            {text !== '' && <LinkedText text={text} />}
            <AppText variant="label" color="muted">
              {formatInstant(createdAt, 'date')} · {formatPersonName(authorName, formatter)}
            </AppText>
          </Column>
        ))}
        {sourceAppointment && <SourceButton source={sourceAppointment} />}
      </Card>
    </>
  );
}
