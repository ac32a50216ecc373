import { useState } from 'react';

import { Button } from '@/components/ui/Button';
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
  const deleteAccount = useDeleteAccount();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(password: string): Promise<void> {
    await deleteAccount.mutateAsync({ body: { password } });
    await onDeleted();
    showToast('Your account was deleted');
  }

  return (
    <>
      <Button
        label="Delete my account"
        icon="trash-2"
        variant="danger"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DeletionDialog
          title="Delete your account?"
          description="Your sign-in and your devices, with their licences, are erased for good. Your submitted reports and your hours stay with the company, under your name."
          warning={unsentWarning}
          submitLabel={unsentWarning === undefined ? 'Delete account' : 'Discard and delete'}
          onConfirm={confirmDeletion}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
