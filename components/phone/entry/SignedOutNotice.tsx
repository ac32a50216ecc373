import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { useDeletedAccounts } from '@/hooks/phone/deletedAccounts';
import type { ForcedSignOut } from '@/lib/phone/session/phoneSession';

const MESSAGES_BY_REASON: Record<ForcedSignOut['reason'], string> = {
  revoked: 'You were signed out. Unsent work stays on this phone until you sign in again.',
  retired: 'This phone is no longer in use for your account. All its work has reached the office.',
  retiredWithUnsentWork:
    'This phone is no longer in use for your account. It has sent what it could, but still holds unfinished reports. Ask your manager if you need them.',
};

const ERASE_CONFIRMATION = {
  title: 'Erase this work?',
  message:
    'The drafts, reports and photos of the deleted account are erased from this phone for good.',
  confirmLabel: 'Erase',
  destructive: true,
};

function ErasureOffer({ onErase }: { onErase: () => void }) {
  const { confirm, confirmDialog } = useConfirmDialog();

  async function confirmErasure(): Promise<void> {
    if (await confirm(ERASE_CONFIRMATION)) {
      onErase();
    }
  }

  return (
    <Column gap={12}>
      <Banner>
        Your account or your company was deleted. Its work on this phone can no longer be sent.
      </Banner>
      <Button
        label="Erase this work"
        icon="trash-2"
        variant="danger"
        onPress={() => void confirmErasure()}
      />
      {confirmDialog}
    </Column>
  );
}

/** Explains a sign-out that the user did not ask for. */
export function SignedOutNotice() {
  const { state } = usePhoneSession();
  const signOut = state.status === 'signedOut' ? state.forcedSignOut : undefined;
  const accounts = useDeletedAccounts(signOut?.userId);

  if (accounts.hasErasableWork) {
    return <ErasureOffer onErase={accounts.eraseWork} />;
  }
  if (signOut === undefined || accounts.isChecking) {
    return null;
  }
  return (
    <Banner tone="info">
      {accounts.isSignedOutUserDeleted
        ? 'Your account or your company was deleted.'
        : MESSAGES_BY_REASON[signOut.reason]}
    </Banner>
  );
}
