import { UNCONFIRMED_SENDER_MESSAGE } from '@crewdocket/domain/schemas/mail';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useAccount } from '@/contexts/AccountContext';

const UNCONFIRMED_SENDER_PROMPT = {
  title: 'Your address is not confirmed',
  message: UNCONFIRMED_SENDER_MESSAGE,
  confirmLabel: 'Open Account',
};

interface MailButtonProps {
  label: string;
  /** Delays the dialog while what it needs is loading. */
  isLoading?: boolean;
  renderDialog: (onClose: () => void) => ReactNode;
}

/** Opens a mail dialog, or explains that the manager's own address must be confirmed first. */
export function MailButton({ label, isLoading = false, renderDialog }: MailButtonProps) {
  const router = useRouter();
  const { user } = useAccount();
  const { confirm, confirmDialog } = useConfirmDialog();
  const [isOpen, setIsOpen] = useState(false);

  async function openDialog(): Promise<void> {
    if (user.emailConfirmedAt !== null) {
      setIsOpen(true);
    } else if (await confirm(UNCONFIRMED_SENDER_PROMPT)) {
      router.navigate('/console/account');
    }
  }

  return (
    <>
      <Button
        small
        label={label}
        variant="secondary"
        icon="mail"
        loading={isOpen && isLoading}
        onPress={() => void openDialog()}
      />
      {isOpen && !isLoading && renderDialog(() => setIsOpen(false))}
      {confirmDialog}
    </>
  );
}
