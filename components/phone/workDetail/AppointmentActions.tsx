import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { getHeading } from '@crewdocket/domain/schemas/heading';

import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useAccount } from '@/contexts/AccountContext';
import { useWorkActions } from '@/hooks/phone/agenda';
import { useReportRequirement } from '@/hooks/phone/reports';
import { useFillReport } from '@/hooks/phone/useFillReport';
import { listOtherAssignees } from '@/lib/phone/agenda/assignees';
import { showErrorToast, showToast } from '@/lib/toasts';

import { actionStyles } from './actionStyles';
import { StartButton } from './StartButton';

const REPORT_REQUIRED_PROMPT = {
  title: 'A report comes first',
  message: 'Submit a report before marking this done.',
  confirmLabel: 'Fill report',
  cancelLabel: 'Not now',
};

function buildDonePrompt(appointment: Appointment, userId: string) {
  const names = listOtherAssignees(appointment, userId).map(({ displayName }) => displayName);
  const message =
    names.length === 0
      ? 'This stops your clock. Only the office can reopen it.'
      : `This closes it for ${names.join(', ')} too, who will be told. It stops only your own clock. Only the office can reopen it.`;
  return { title: 'Mark this appointment done?', message, confirmLabel: 'Yes, mark done' };
}

export function AppointmentActions({ appointment }: { appointment: Appointment }) {
  const { user } = useAccount();
  const { completeAppointment } = useWorkActions();
  const isReportRequired = useReportRequirement();
  const fillReport = useFillReport();
  const { confirm, confirmDialog } = useConfirmDialog();
  const { id, status } = appointment;
  const reportVariant = status === 'in_progress' ? 'primary' : 'secondary';

  async function markDone(): Promise<void> {
    if (isReportRequired(appointment)) {
      if (await confirm(REPORT_REQUIRED_PROMPT)) {
        fillReport(id, getHeading(appointment));
      }
    } else if (await confirm(buildDonePrompt(appointment, user.id))) {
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
        <StartButton appointment={appointment} style={actionStyles.primary} />
      )}
      {confirmDialog}
    </>
  );
}
