import { canEditOnPhone, canWithdrawOnPhone } from '@crewdocket/domain/rules/phoneAppointments';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { AppointmentSheet } from '@/components/phone/appointmentForm/AppointmentSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useAccount } from '@/contexts/AccountContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useRefusalMessage } from '@/hooks/phone/agenda';
import { queueWithdrawal } from '@/lib/phone/outbox/queueAppointments';
import { showErrorToast, showToast } from '@/lib/toasts';

import { actionStyles } from './actionStyles';
import { VisitEndSheet } from './VisitEndSheet';

const WITHDRAW_PROMPT = {
  title: 'Withdraw this job?',
  message: 'It is deleted here and at the office, with any draft report for it.',
  confirmLabel: 'Yes, withdraw',
  cancelLabel: 'Keep it',
  destructive: true,
};

function ActionButton(props: ButtonProps) {
  return <Button small variant="secondary" style={actionStyles.secondary} {...props} />;
}

/** What the user can do when the appointment does not go as it was planned. */
export function ChangeActions({ appointment }: { appointment: Appointment }) {
  const router = useRouter();
  const engine = useEngine();
  const { user } = useAccount();
  const { confirm, confirmDialog } = useConfirmDialog();
  const [openSheet, setOpenSheet] = useState<'edit' | 'noAccess'>();
  const isRefused = useRefusalMessage(appointment.id) !== undefined;
  const canEdit = isRefused || canEditOnPhone(appointment, user);
  const isOpen = !isClosedStatus(appointment.status);
  const closeSheet = () => setOpenSheet(undefined);

  function finishEdit(): void {
    closeSheet();
    showToast('Job saved');
  }

  async function withdrawAppointment(): Promise<void> {
    if (await confirm(WITHDRAW_PROMPT)) {
      router.dismissTo('/');
      await queueWithdrawal(engine, appointment);
      showToast('Job withdrawn');
    }
  }

  return (
    <>
      {(isOpen || canEdit) && (
        <Row wrap>
          {canEdit && (
            <ActionButton label="Edit" icon="edit-2" onPress={() => setOpenSheet('edit')} />
          )}
          {canWithdrawOnPhone(appointment, user) && (
            <ActionButton
              label="Withdraw"
              icon="trash-2"
              onPress={() => void withdrawAppointment().catch(showErrorToast)}
            />
          )}
          {isOpen && (
            <ActionButton label="No access" icon="lock" onPress={() => setOpenSheet('noAccess')} />
          )}
        </Row>
      )}
      {openSheet === 'edit' && (
        <AppointmentSheet appointment={appointment} onSaved={finishEdit} onClose={closeSheet} />
      )}
      {openSheet === 'noAccess' && (
        <VisitEndSheet appointment={appointment} initialEnd="no_access" onClose={closeSheet} />
      )}
      {confirmDialog}
    </>
  );
}
