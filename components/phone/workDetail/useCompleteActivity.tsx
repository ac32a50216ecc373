import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useWorkActions } from '@/hooks/phone/agenda';
import type { AgendaActivity } from '@/lib/phone/agenda/overlay';
import { showErrorToast, showToast } from '@/lib/toasts';

const MARK_DONE_PROMPT = {
  title: 'Mark this activity done?',
  message: 'Only the office can reopen it.',
  confirmLabel: 'Yes, mark done',
};

/** Render `confirmDialog` in the calling component. */
export function useCompleteActivity() {
  const { acknowledgeItem, completeActivity } = useWorkActions();
  const { confirm, confirmDialog } = useConfirmDialog();

  async function confirmAndComplete(activity: AgendaActivity): Promise<void> {
    if (await confirm(MARK_DONE_PROMPT)) {
      await completeActivity(activity.id);
      acknowledgeItem(activity);
      showToast('Activity marked done');
    }
  }

  return {
    markDone: (activity: AgendaActivity) => void confirmAndComplete(activity).catch(showErrorToast),
    confirmDialog,
  };
}
