import { createMessage } from '@crewdocket/domain/i18n/message';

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
  title: createMessage('delivery.abandonTitle'),
  message: createMessage('delivery.abandonHelp'),
  confirmLabel: createMessage('delivery.confirmAbandon'),
  destructive: true,
};

const WAITING_MESSAGES = {
  offline: 'delivery.waitingOffline',
  error: 'delivery.waitingOnError',
  held: 'delivery.waitingOnAppointment',
  sending: 'delivery.keepOpenForReport',
} as const;

function UploadAdvice() {
  const { formatMessage } = useFormatter();
  const { hasBackgroundUpload } = usePhoneServices();
  const areAllHandedOver = useEngineState(({ waitingUploadCount }) => waitingUploadCount === 0);
  return (
    <AppText variant="label" color="muted">
      {hasBackgroundUpload && areAllHandedOver
        ? formatMessage('delivery.backgroundUpload')
        : formatMessage('delivery.keepOpenForPhotos')}
    </AppText>
  );
}

export function PhotoProgress({ entry: { photoCount, receipt } }: { entry: ReportEntry }) {
  const { formatMessage } = useFormatter();
  const sentCount = photoCount - (receipt?.missingPhotos.length ?? photoCount);
  return (
    <Column gap={6}>
      <ProgressBar
        label={formatMessage('delivery.photosSent')}
        value={sentCount}
        max={photoCount}
      />
      <AppText variant="label" color="muted">
        {formatMessage('delivery.photoProgress', { sentCount, count: photoCount })}
      </AppText>
    </Column>
  );
}

function FailedPhotos({ entry: { localId, problem } }: { entry: ReportEntry }) {
  const { formatMessage, renderMessage } = useFormatter();
  const { retryPhotos, abandonFailedPhotos } = useReportActions();
  const { confirm, confirmDialog } = useConfirmDialog();

  async function abandonPhotos(): Promise<void> {
    if (await confirm(ABANDON_CONFIRMATION)) {
      await abandonFailedPhotos(localId);
    }
  }

  return (
    <>
      <Banner tone="danger" title={formatMessage('delivery.photosFailed')}>
        {problem && renderMessage(problem.message)}
      </Banner>
      <Row wrap>
        <Button
          small
          label={formatMessage('common.tryAgain')}
          icon="refresh-cw"
          variant="secondary"
          onPress={() => void retryPhotos(localId).catch(showErrorToast)}
        />
        <Button
          small
          label={formatMessage('delivery.abandonPhotos')}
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
  const { formatMessage } = useFormatter();
  const report = useReceivedReports().find(({ id }) => id === reportId);
  if (report?.voidedAt) {
    return <Banner>{formatMessage('delivery.voided')}</Banner>;
  }
  return report?.correctedAt ? (
    <Banner tone="info">{formatMessage('delivery.corrected')}</Banner>
  ) : null;
}

/** How much of a submitted report has reached the office. */
export function DeliveryStatus({ entry }: { entry: ReportEntry }) {
  const { formatInstant, formatMessage } = useFormatter();
  const { receipt, status } = entry;
  const obstacle = useDeliveryObstacle(entry);

  if (receipt === null) {
    return (
      <Banner icon="clock" title={formatMessage('delivery.queued')}>
        {formatMessage(WAITING_MESSAGES[obstacle ?? 'sending'])}
      </Banner>
    );
  }
  return (
    <>
      <Banner tone="success" title={formatMessage('delivery.received')}>
        {formatMessage('delivery.receipt', {
          number: receipt.number,
          time: formatInstant(receipt.receivedAt, 'dateTime'),
        })}
      </Banner>
      <OfficeChangeBanner reportId={receipt.id} />
      {status !== 'submitted' && <PhotoProgress entry={entry} />}
      {status === 'sending' && obstacle === undefined && <UploadAdvice />}
      {status === 'needs_attention' && <FailedPhotos entry={entry} />}
    </>
  );
}
