import { createMessage, type PlainMessageCode } from '@crewdocket/domain/i18n/message';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { useDeletedAccounts } from '@/hooks/phone/deletedAccounts';
import type { ForcedSignOut } from '@/lib/phone/session/phoneSession';

const MESSAGES_BY_REASON: Record<ForcedSignOut['reason'], PlainMessageCode> = {
  revoked: 'entry.signedOut',
  retired: 'entry.signedOutRetired',
  retiredWithUnsentWork: 'entry.signedOutWithDrafts',
};

const ERASE_CONFIRMATION = {
  title: createMessage('entry.eraseTitle'),
  message: createMessage('entry.eraseHelp'),
  confirmLabel: createMessage('entry.erase'),
  destructive: true,
};

function ErasureOffer({ onErase }: { onErase: () => void }) {
  const { formatMessage } = useFormatter();
  const { confirm, confirmDialog } = useConfirmDialog();

  async function confirmErasure(): Promise<void> {
    if (await confirm(ERASE_CONFIRMATION)) {
      onErase();
    }
  }

  return (
    <Column gap={12}>
      <Banner>{formatMessage('entry.accountDeletedWithWork')}</Banner>
      <Button
        label={formatMessage('entry.eraseWork')}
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
  const { formatMessage } = useFormatter();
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
        ? formatMessage('entry.accountDeleted')
        : formatMessage(MESSAGES_BY_REASON[signOut.reason])}
    </Banner>
  );
}
