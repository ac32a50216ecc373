import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useReportActions } from '@/hooks/phone/reports';
import { showErrorToast, showToast } from '@/lib/toasts';

const DISCARD_CONFIRMATION = {
  title: 'Discard this draft?',
  message: 'Its answers, photos and signature will be deleted from this phone.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep draft',
  destructive: true,
};

export function DiscardDraftButton({ localId }: { localId: string }) {
  const router = useRouter();
  const { discardReport } = useReportActions();
  const { confirm, confirmDialog } = useConfirmDialog();

  async function discardDraft(): Promise<void> {
    if (await confirm(DISCARD_CONFIRMATION)) {
      await discardReport(localId);
      router.back();
      showToast('Draft discarded');
    }
  }

  return (
    <>
      <Button
        small
        label="Discard draft"
        icon="trash-2"
        variant="plain"
        onPress={() => void discardDraft().catch(showErrorToast)}
      />
      {confirmDialog}
    </>
  );
}
