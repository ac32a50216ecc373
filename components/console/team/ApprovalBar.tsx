import { formatCount } from '@crewdocket/domain/format';
import { hasValidLicence } from '@crewdocket/domain/rules/deviceAccess';
import { useState } from 'react';

import { BillingDialog } from '@/components/console/licences/BillingDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useAppTheme } from '@/contexts/AppearanceContext';
import { useApproveDevices } from '@/hooks/console/team';
import type { TeamDevice } from '@/lib/console/team/team';
import { showErrorToast, showToast } from '@/lib/toasts';

interface ApprovalBarProps {
  /** Whether the table has checkboxes. An open billing step outlives them. */
  isSelectable: boolean;
  checkedDevices: TeamDevice[];
  now: Date;
}

/** Approves the ticked devices at once, with one payment for those that have no licence. */
export function ApprovalBar({ isSelectable, checkedDevices, now }: ApprovalBarProps) {
  const { control } = useAppTheme();
  const approveDevices = useApproveDevices();
  const [billing, setBilling] = useState<{ devices: TeamDevice[]; approvedIds: string[] }>();
  const closeBilling = () => setBilling(undefined);

  const approvedIds = checkedDevices.map(({ id }) => id);
  const unlicensedDevices = checkedDevices.filter((device) => !hasValidLicence(device, now));
  const countText = formatCount(approvedIds.length, 'device');

  function approveSelection(): void {
    if (unlicensedDevices.length > 0) {
      setBilling({ devices: unlicensedDevices, approvedIds });
      return;
    }
    approveDevices
      .mutateAsync({ body: { deviceIds: approvedIds } })
      .then(() => showToast(`${countText} approved`), showErrorToast);
  }

  return (
    <>
      {isSelectable && (
        <Row wrap justify="space-between" style={{ minHeight: control.smallHeight }}>
          <AppText role="status" variant="label" color="muted">
            {approvedIds.length === 0
              ? 'Tick devices to approve them at once.'
              : `${countText} selected`}
          </AppText>
          {approvedIds.length > 0 && (
            <Button
              small
              label={unlicensedDevices.length > 0 ? 'Approve and pay selected' : 'Approve selected'}
              loading={approveDevices.isPending}
              onPress={approveSelection}
            />
          )}
        </Row>
      )}
      {billing && <BillingDialog {...billing} onPaid={closeBilling} onCancel={closeBilling} />}
    </>
  );
}
