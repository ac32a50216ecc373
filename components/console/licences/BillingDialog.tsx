import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { QueryView } from '@/components/ui/QueryView';
import { useLicencePrice } from '@/hooks/console/licences';
import { useLicencePayment } from '@/hooks/console/useLicencePayment';
import type { TeamDevice } from '@/lib/console/team/team';
import { describeError } from '@/lib/errorMessages';

import { BillingSummary } from './BillingSummary';

const TITLE = 'Pay for licences';

interface BillingDialogProps {
  devices: TeamDevice[];
  /** The devices that are approved together with the payment. */
  approvedIds?: string[];
  /** Runs once the payment is recorded. The parent then closes the dialog. */
  onPaid: () => void;
  onCancel: () => void;
}

export function BillingDialog({ devices, approvedIds = [], onPaid, onCancel }: BillingDialogProps) {
  const price = useLicencePrice();
  const deviceIds = devices.map(({ id }) => id);
  const payment = useLicencePayment(deviceIds, approvedIds);

  function closeRecordedPayment(): void {
    payment.acknowledgePayment();
    onPaid();
  }

  if (payment.isAlreadyRecorded) {
    return (
      <Dialog
        title={TITLE}
        onClose={closeRecordedPayment}
        footer={<Button label="Done" onPress={closeRecordedPayment} />}
      >
        <Banner tone="success">
          This payment was recorded. It will not be made a second time.
        </Banner>
      </Dialog>
    );
  }

  return (
    <Dialog
      title={TITLE}
      onClose={onCancel}
      footer={
        <>
          <Button
            // A payment that is on its way can no longer be cancelled.
            label={payment.isPending ? 'Hide' : 'Cancel'}
            variant="secondary"
            onPress={onCancel}
          />
          <Button
            label="Confirm payment"
            disabled={price.data === undefined || payment.isAlreadyRecorded === undefined}
            loading={payment.isPending}
            onPress={() => payment.confirmPayment(onPaid)}
          />
        </>
      }
    >
      {payment.error && <Banner tone="danger">{describeError(payment.error)}</Banner>}
      <QueryView query={price}>
        {(licencePrice) => <BillingSummary devices={devices} price={licencePrice} />}
      </QueryView>
    </Dialog>
  );
}
