import { createMessage } from '@crewdocket/domain/i18n/message';
import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useFormatter } from '@/contexts/FormatterContext';
import { useReportActions } from '@/hooks/phone/reports';
import { showErrorToast, showToast } from '@/lib/toasts';

const DISCARD_CONFIRMATION = {
  title: createMessage('report.discardTitle'),
  message: createMessage('report.discardHelp'),
  confirmLabel: createMessage('common.discard'),
  cancelLabel: createMessage('report.keepDraft'),
  destructive: true,
};

export function DiscardDraftButton({ localId }: { localId: string }) {
  const { formatMessage } = useFormatter();
  const router = useRouter();
  const { discardReport } = useReportActions();
  const { confirm, confirmDialog } = useConfirmDialog();

  async function discardDraft(): Promise<void> {
    if (await confirm(DISCARD_CONFIRMATION)) {
      await discardReport(localId);
      router.back();
      showToast(formatMessage('report.draftDiscarded'));
    }
  }

  return (
    <>
      <Button
        small
        label={formatMessage('report.discardDraft')}
        icon="trash-2"
        variant="plain"
        onPress={() => void discardDraft().catch(showErrorToast)}
      />
      {confirmDialog}
    </>
  );
}
