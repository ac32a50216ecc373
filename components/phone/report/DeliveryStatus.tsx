import { formatCount } from '@crewdocket/domain/format';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { useReceivedReports, useReportActions } from '@/hooks/phone/reports';
import { useDeliveryObstacle } from '@/hooks/phone/sync';
import type { ReportEntry } from '@/lib/phone/reports/reportEntries';
import { showErrorToast } from '@/lib/toasts';

const ABANDON_CONFIRMATION = {
  title: 'Stop sending these photos?',
  message: 'The office keeps the report and reads that these photos will not come.',
  confirmLabel: 'Stop sending',
  destructive: true,
};

const WAITING_MESSAGES = {
  offline: 'The report is safe on this phone and is sent as soon as there is a connection.',
  error: 'The report is safe on this phone and is sent once the problem above is solved.',
  held: 'The report is safe on this phone. Its job was not accepted, so open the job and send it again.',
  sending: 'Keep the app open until the office has the report.',
};

function UploadAdvice() {
  const { hasBackgroundUpload } = usePhoneServices();
  const areAllHandedOver = useEngineState(({ waitingUploadCount }) => waitingUploadCount === 0);
  return (
    <AppText variant="label" color="muted">
      {hasBackgroundUpload && areAllHandedOver
        ? 'The photos keep sending when you put the phone away. Do not swipe the app closed.'
        : 'Keep the app open until the photos are sent.'}
    </AppText>
  );
}

export function PhotoProgress({ entry: { photoCount, receipt } }: { entry: ReportEntry }) {
  const sentCount = photoCount - (receipt?.missingPhotos.length ?? photoCount);
  return (
    <Column gap={6}>
      <ProgressBar label="Photos sent" value={sentCount} max={photoCount} />
      <AppText variant="label" color="muted">
        {sentCount} of {formatCount(photoCount, 'photo')} sent
      </AppText>
    </Column>
  );
}

function FailedPhotos({ entry: { localId, problem } }: { entry: ReportEntry }) {
  const { retryPhotos, abandonFailedPhotos } = useReportActions();
  const { confirm, confirmDialog } = useConfirmDialog();

  async function abandonPhotos(): Promise<void> {
    if (await confirm(ABANDON_CONFIRMATION)) {
      await abandonFailedPhotos(localId);
    }
  }

  return (
    <>
      <Banner tone="danger" title="Not every photo was sent.">
        {problem?.message}
      </Banner>
      <Row wrap>
        <Button
          small
          label="Try again"
          icon="refresh-cw"
          variant="secondary"
          onPress={() => void retryPhotos(localId).catch(showErrorToast)}
        />
        <Button
          small
          label="Leave them out"
          variant="plain"
          onPress={() => void abandonPhotos().catch(showErrorToast)}
        />
      </Row>
      {confirmDialog}
    </>
  );
}

/** The answers on the phone stay as submitted, so it says when the office's differ. */
function OfficeChangeBanner({ reportId }: { reportId: string }) {
  const report = useReceivedReports().find(({ id }) => id === reportId);
  if (report?.voidedAt) {
    return <Banner>The office made this report void.</Banner>;
  }
  return report?.correctedAt ? (
    <Banner tone="info">The office corrected this report. Its PDF shows the changes.</Banner>
  ) : null;
}

/** How much of a submitted report has reached the office. */
export function DeliveryStatus({ entry }: { entry: ReportEntry }) {
  const { formatInstant } = useFormatter();
  const { receipt, status } = entry;
  const obstacle = useDeliveryObstacle(entry);

  if (receipt === null) {
    return (
      <Banner icon="clock" title="Queued.">
        {WAITING_MESSAGES[obstacle ?? 'sending']}
      </Banner>
    );
  }
  return (
    <>
      <Banner tone="success" title="Received by the office.">
        No. {receipt.number}, {formatInstant(receipt.receivedAt, 'dateTime')}
      </Banner>
      <OfficeChangeBanner reportId={receipt.id} />
      {status !== 'submitted' && <PhotoProgress entry={entry} />}
      {status === 'sending' && obstacle === undefined && <UploadAdvice />}
      {status === 'needs_attention' && <FailedPhotos entry={entry} />}
    </>
  );
}
