import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { QueryView } from '@/components/ui/QueryView';
import { useLicencePayment, useLicencePrice } from '@/hooks/console/licences';
import type { TeamDevice } from '@/lib/console/team/team';
import { describeError } from '@/lib/errorMessages';
import { showToast } from '@/lib/toasts';

import { BillingSummary } from './BillingSummary';

interface BillingDialogProps {
  devices: TeamDevice[];
  /** Runs once the payment is recorded. The parent then closes the dialog. */
  onPaid: () => void;
  onCancel: () => void;
}

export function BillingDialog({ devices, onPaid, onCancel }: BillingDialogProps) {
  const price = useLicencePrice();
  const payment = useLicencePayment(devices.map(({ id }) => id));

  function confirmPayment(): void {
    payment.sendPayment(() => {
      showToast('Payment recorded');
      onPaid();
    });
  }

  return (
    <Dialog
      title="Pay for licences"
      onClose={onCancel}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button
            label={payment.isAlreadyRecorded ? 'Done' : 'Confirm payment'}
            disabled={price.data === undefined}
            loading={payment.isPending}
            onPress={confirmPayment}
          />
        </>
      }
    >
      {payment.isAlreadyRecorded ? (
        <Banner tone="success">
          This payment was recorded. It will not be made a second time.
        </Banner>
      ) : (
        <>
          {payment.error && <Banner tone="danger">{describeError(payment.error)}</Banner>}
          <QueryView query={price}>
            {(licencePrice) => <BillingSummary devices={devices} price={licencePrice} />}
          </QueryView>
        </>
      )}
    </Dialog>
  );
}
