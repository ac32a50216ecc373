import type { DeviceUpdate } from '@crewdocket/domain/schemas/device';
import { useState } from 'react';

import { BillingDialog } from '@/components/console/licences/BillingDialog';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useUpdateDevice } from '@/hooks/console/team';
import {
  listDeviceActions,
  listReplaceableDevices,
  type DeviceAction,
} from '@/lib/console/team/deviceActions';
import { describeDevice, type TeamDevice } from '@/lib/console/team/team';
import { showErrorToast, showToast } from '@/lib/toasts';

import { ReplacementDialog } from './ReplacementDialog';

const STATUS_MESSAGES: Record<DeviceUpdate['status'], string> = {
  active: 'Device approved',
  suspended: 'Device suspended',
  removed: 'Device removed',
};

const CONFIRMATIONS = {
  suspended: {
    verb: 'Suspend',
    message: 'The app is locked until you approve the phone again. Unsent reports stay on it.',
  },
  removed: {
    verb: 'Remove',
    message:
      'The phone is signed out at once, so reports and hours that it has not sent yet will not reach the office. Use this for a lost or stolen phone. When someone only changes phones, approve the new one as a replacement instead.',
  },
};

interface DeviceActionsProps {
  device: TeamDevice;
  allDevices: TeamDevice[];
  now: Date;
  justify?: 'flex-start' | 'flex-end';
}

export function DeviceActions({ device, allDevices, now, justify }: DeviceActionsProps) {
  const updateDevice = useUpdateDevice();
  const { confirm, confirmDialog } = useConfirmDialog();
  const [dialog, setDialog] = useState<'replace' | 'approveAndPay' | 'pay'>();
  const closeDialog = () => setDialog(undefined);

  function changeStatus(status: DeviceUpdate['status']): void {
    updateDevice
      .mutateAsync({ params: { id: device.id }, body: { status } })
      .then(() => showToast(STATUS_MESSAGES[status]), showErrorToast);
  }

  async function confirmStatus(status: keyof typeof CONFIRMATIONS): Promise<void> {
    const { verb, message } = CONFIRMATIONS[status];
    const title = `${verb} ${describeDevice(device)}?`;
    if (await confirm({ title, message, confirmLabel: `${verb} device`, destructive: true })) {
      changeStatus(status);
    }
  }

  const buttons: Record<DeviceAction, { label: string; onPress: () => void }> = {
    replace: { label: 'Approve as replacement', onPress: () => setDialog('replace') },
    approveAndPay: { label: 'Approve and pay', onPress: () => setDialog('approveAndPay') },
    approve: { label: 'Approve', onPress: () => changeStatus('active') },
    pay: { label: 'Pay', onPress: () => setDialog('pay') },
    suspend: { label: 'Suspend', onPress: () => void confirmStatus('suspended') },
    remove: { label: 'Remove', onPress: () => void confirmStatus('removed') },
  };

  return (
    <Row wrap gap={6} justify={justify}>
      {listDeviceActions(device, allDevices, now).map((action, index) => {
        const endsAccess = action === 'suspend' || action === 'remove';
        const variant = index === 0 && !endsAccess ? 'primary' : 'secondary';
        return <Button key={action} small variant={variant} {...buttons[action]} />;
      })}
      {(dialog === 'pay' || dialog === 'approveAndPay') && (
        <BillingDialog
          devices={[device]}
          approvedIds={dialog === 'approveAndPay' ? [device.id] : []}
          onPaid={closeDialog}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'replace' && (
        <ReplacementDialog
          device={device}
          candidates={listReplaceableDevices(device, allDevices, now)}
          onClose={closeDialog}
        />
      )}
      {confirmDialog}
    </Row>
  );
}
