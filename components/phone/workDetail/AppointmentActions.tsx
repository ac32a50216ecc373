import { isReportRequiredForDone } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { getHeading } from '@crewdocket/domain/schemas/heading';

import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useWorkActions } from '@/hooks/phone/agenda';
import { useCurrentTemplate } from '@/hooks/phone/reports';
import { useFillReport } from '@/hooks/phone/useFillReport';
import { showErrorToast, showToast } from '@/lib/toasts';

import { actionStyles } from './actionStyles';

const REPORT_REQUIRED_PROMPT = {
  title: 'A report comes first',
  message: 'Submit a report before marking this done.',
  confirmLabel: 'Fill report',
  cancelLabel: 'Not now',
};

const MARK_DONE_PROMPT = {
  title: 'Mark this appointment done?',
  message: 'This stops your clock. Only the office can reopen it.',
  confirmLabel: 'Yes, mark done',
};

export function AppointmentActions({ appointment }: { appointment: Appointment }) {
  const { startAppointment, completeAppointment } = useWorkActions();
  const template = useCurrentTemplate();
  const fillReport = useFillReport();
  const { confirm, confirmDialog } = useConfirmDialog();
  const { id, status } = appointment;
  const reportVariant = status === 'in_progress' ? 'primary' : 'secondary';

  async function markDone(): Promise<void> {
    if (isReportRequiredForDone(appointment, template?.fields ?? [])) {
      if (await confirm(REPORT_REQUIRED_PROMPT)) {
        fillReport(id, getHeading(appointment));
      }
    } else if (await confirm(MARK_DONE_PROMPT)) {
      await completeAppointment(id);
      showToast('Appointment marked done');
    }
  }

  return (
    <>
      {status === 'in_progress' && (
        <Button
          label="Mark done"
          icon="check"
          variant="secondary"
          style={actionStyles.secondary}
          onPress={() => void markDone().catch(showErrorToast)}
        />
      )}
      <Button
        label="Fill report"
        icon="edit-3"
        variant={reportVariant}
        style={actionStyles[reportVariant]}
        onPress={() => fillReport(id, getHeading(appointment))}
      />
      {status === 'planned' && (
        <Button
          label="Start"
          icon="play"
          style={actionStyles.primary}
          onPress={() => void startAppointment(id).catch(showErrorToast)}
        />
      )}
      {confirmDialog}
    </>
  );
}
