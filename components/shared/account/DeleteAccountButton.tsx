import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useDeleteAccount } from '@/hooks/accounts';
import { showToast } from '@/lib/toasts';

import { DeletionDialog } from './DeletionDialog';

interface DeleteAccountButtonProps {
  /** Describes the work on this phone that the deletion discards. */
  unsentWarning?: string;
  /** Called after the server has deleted the account, to clear the local session. */
  onDeleted: () => void | Promise<void>;
}

export function DeleteAccountButton({ unsentWarning, onDeleted }: DeleteAccountButtonProps) {
  const { formatMessage } = useFormatter();
  const deleteAccount = useDeleteAccount();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(password: string): Promise<void> {
    await deleteAccount.mutateAsync({ body: { password } });
    await onDeleted();
    showToast(formatMessage('account.deleted'));
  }

  return (
    <>
      <Button
        label={formatMessage('account.deleteMyAccount')}
        icon="trash-2"
        variant="danger"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DeletionDialog
          title={formatMessage('account.deleteTitle')}
          description={formatMessage('account.deleteHelp')}
          warning={unsentWarning}
          submitLabel={
            unsentWarning === undefined
              ? formatMessage('account.delete')
              : formatMessage('account.discardAndDelete')
          }
          onConfirm={confirmDeletion}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
