import { createMessage } from '@crewdocket/domain/i18n/message';

import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useFormatter } from '@/contexts/FormatterContext';
import { useWorkActions } from '@/hooks/phone/agenda';
import type { AgendaActivity } from '@/lib/phone/agenda/overlay';
import { showErrorToast, showToast } from '@/lib/toasts';

const MARK_DONE_PROMPT = {
  title: createMessage('work.activityDoneTitle'),
  message: createMessage('work.activityDoneHelp'),
  confirmLabel: createMessage('work.confirmDone'),
};

/** Render `confirmDialog` in the calling component. */
export function useCompleteActivity() {
  const { formatMessage } = useFormatter();
  const { acknowledgeItem, completeActivity } = useWorkActions();
  const { confirm, confirmDialog } = useConfirmDialog();

  async function confirmAndComplete(activity: AgendaActivity): Promise<void> {
    if (await confirm(MARK_DONE_PROMPT)) {
      await completeActivity(activity.id);
      acknowledgeItem(activity);
      showToast(formatMessage('work.activityDone'));
    }
  }

  return {
    markDone: (activity: AgendaActivity) => void confirmAndComplete(activity).catch(showErrorToast),
    confirmDialog,
  };
}
