import { clientsApi } from '@crewdocket/domain/api/clients';
import { formatCount } from '@crewdocket/domain/format';
import type { ClientImport } from '@crewdocket/domain/schemas/clientImport';

import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useApiMutation } from '@/hooks/useApiMutation';
import { describeImportOutcome } from '@/lib/console/clientMessages';
import { showErrorToast, showToast } from '@/lib/toasts';

interface UndoImportButtonProps extends Pick<ClientImport, 'id' | 'addedCount'> {
  onUndone?: () => void;
}

export function UndoImportButton({ id, addedCount, onUndone }: UndoImportButtonProps) {
  const undoImport = useApiMutation(clientsApi.undoImport, { changes: ['client'] });
  const { confirm, confirmDialog } = useConfirmDialog();

  async function confirmAndUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Undo the import of ${formatCount(addedCount, 'client')}?`,
      message:
        'The clients that it added are deleted, except those that were edited or used since.',
      confirmLabel: 'Delete the clients',
      destructive: true,
    });
    if (isConfirmed) {
      showToast(describeImportOutcome(await undoImport.mutateAsync({ params: { id } })));
      onUndone?.();
    }
  }

  return (
    <>
      <Button
        label="Undo"
        icon="rotate-ccw"
        variant="secondary"
        loading={undoImport.isPending}
        onPress={() => void confirmAndUndo().catch(showErrorToast)}
      />
      {confirmDialog}
    </>
  );
}
