import { createMessage } from '@crewdocket/domain/i18n/message';
import { canEditOnPhone, canWithdrawOnPhone } from '@crewdocket/domain/rules/phoneAppointments';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { AppointmentSheet } from '@/components/phone/appointmentForm/AppointmentSheet';
import { OnMyWayButton } from '@/components/phone/hours/OnMyWayButton';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useRefusalMessage } from '@/hooks/phone/agenda';
import { queueWithdrawal } from '@/lib/phone/outbox/queueAppointments';
import { showErrorToast, showToast } from '@/lib/toasts';

import { actionStyles } from './actionStyles';
import { AppointmentEndSheet } from './AppointmentEndSheet';

const WITHDRAW_PROMPT = {
  title: createMessage('appointmentForm.withdrawTitle'),
  message: createMessage('appointmentForm.withdrawHelp'),
  confirmLabel: createMessage('appointmentForm.confirmWithdrawal'),
  cancelLabel: createMessage('appointmentForm.keep'),
  destructive: true,
};

function ActionButton(props: ButtonProps) {
  return <Button small variant="secondary" style={actionStyles.secondary} {...props} />;
}

/** The actions that an ordinary appointment does not need, together in one row. */
export function ChangeActions({ appointment }: { appointment: Appointment }) {
  const { formatMessage } = useFormatter();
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
    showToast(formatMessage('appointmentForm.saved'));
  }

  async function withdrawAppointment(): Promise<void> {
    if (await confirm(WITHDRAW_PROMPT)) {
      router.dismissTo('/');
      await queueWithdrawal(engine, appointment);
      showToast(formatMessage('appointmentForm.withdrawn'));
    }
  }

  return (
    <>
      {(isOpen || canEdit) && (
        <Row wrap>
          <OnMyWayButton
            appointment={appointment}
            variant="secondary"
            style={actionStyles.secondary}
          />
          {canEdit && (
            <ActionButton
              label={formatMessage('appointmentForm.edit')}
              icon="edit-2"
              onPress={() => setOpenSheet('edit')}
            />
          )}
          {canWithdrawOnPhone(appointment, user) && (
            <ActionButton
              label={formatMessage('appointmentForm.withdraw')}
              icon="trash-2"
              onPress={() => void withdrawAppointment().catch(showErrorToast)}
            />
          )}
          {isOpen && (
            <ActionButton
              label={formatMessage('status.noAccess')}
              icon="lock"
              onPress={() => setOpenSheet('noAccess')}
            />
          )}
        </Row>
      )}
      {openSheet === 'edit' && (
        <AppointmentSheet appointment={appointment} onSaved={finishEdit} onClose={closeSheet} />
      )}
      {openSheet === 'noAccess' && (
        <AppointmentEndSheet
          appointment={appointment}
          initialEnd="no_access"
          onClose={closeSheet}
        />
      )}
      {confirmDialog}
    </>
  );
}
