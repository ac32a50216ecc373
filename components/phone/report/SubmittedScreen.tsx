import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { ReportValues } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PhonePage } from '@/components/phone/PhonePage';
import { AppointmentEndSheet } from '@/components/phone/workDetail/AppointmentEndSheet';
import { ReportAnswers } from '@/components/shared/report/ReportAnswers';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppointment } from '@/hooks/phone/agenda';
import { useSharePdf } from '@/hooks/phone/receivedReport';
import type { ReportEntry } from '@/lib/phone/reports/reportEntries';

import { DeliveryStatus } from './DeliveryStatus';
import { PhotoThumbnails } from './photos/PhotoThumbnails';

/** Not in the action bar, where the second tap of a double tap on Submit would press it. */
function MarkDoneCard({ onPress }: { onPress: () => void }) {
  const { formatMessage } = useFormatter();
  return (
    <Card>
      <AppText weight="semibold">{formatMessage('report.isVisitOver')}</AppText>
      <Button label={formatMessage('work.markDone')} icon="check" onPress={onPress} />
    </Card>
  );
}

interface SubmittedScreenProps {
  entry: ReportEntry;
  fields: TemplateField[];
  values: ReportValues;
}

export function SubmittedScreen({ entry, fields, values }: SubmittedScreenProps) {
  const { formatMessage } = useFormatter();
  const { appointmentId, heading, receipt } = entry;
  const appointment = useAppointment(appointmentId);
  const sharePdf = useSharePdf();
  const router = useRouter();
  const [isEnding, setIsEnding] = useState(false);
  const canMarkDone = appointment !== undefined && !isClosedStatus(appointment.status);

  const footer = receipt && (
    <Button
      label={formatMessage('report.sharePdf')}
      icon="share"
      variant={canMarkDone ? 'secondary' : 'primary'}
      loading={sharePdf.isPending}
      style={styles.action}
      onPress={() => sharePdf.mutate({ ...receipt, heading })}
    />
  );

  return (
    <PhonePage back title={formatMessage('report.title')} footer={footer}>
      <Column gap={2}>
        <AppText variant="title" headingLevel={2}>
          {heading.title}
        </AppText>
        <AppText variant="label" color="muted">
          {[heading.client, heading.address, heading.project].filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      <DeliveryStatus entry={entry} />
      {canMarkDone && <MarkDoneCard onPress={() => setIsEnding(true)} />}
      {isEnding && appointment && (
        <AppointmentEndSheet
          appointment={appointment}
          onEnded={() => router.dismissTo('/')}
          onClose={() => setIsEnding(false)}
        />
      )}
      <Card>
        <ReportAnswers
          fields={fields}
          values={values}
          renderPhotos={(hashes) => (
            <Row wrap>
              <PhotoThumbnails hashes={hashes} reportId={receipt?.id} />
            </Row>
          )}
        />
      </Card>
    </PhonePage>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
