import type { Activity } from '@crewdocket/domain/schemas/activity';

import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useWorkActions } from '@/hooks/phone/agenda';
import { useFillReport } from '@/hooks/phone/useFillReport';
import { showErrorToast, showToast } from '@/lib/toasts';

import { actionStyles } from './actionStyles';

const MARK_DONE_PROMPT = {
  title: 'Mark this activity done?',
  message: 'Only the office can reopen it.',
  confirmLabel: 'Yes, mark done',
};

export function ActivityActions({ activity }: { activity: Activity }) {
  const { completeActivity } = useWorkActions();
  const fillReport = useFillReport();
  const { confirm, confirmDialog } = useConfirmDialog();
  const { id, status, appointmentId, appointmentHeading } = activity;

  async function markDone(): Promise<void> {
    if (await confirm(MARK_DONE_PROMPT)) {
      await completeActivity(id);
      showToast('Activity marked done');
    }
  }

  return (
    <>
      {appointmentId !== null && appointmentHeading !== null && (
        <Button
          label="Fill report"
          icon="edit-3"
          variant="secondary"
          style={actionStyles.secondary}
          onPress={() => fillReport(appointmentId, appointmentHeading)}
        />
      )}
      {status === 'open' && (
        <Button
          label="Mark done"
          icon="check"
          style={actionStyles.primary}
          onPress={() => void markDone().catch(showErrorToast)}
        />
      )}
      {confirmDialog}
    </>
  );
}
