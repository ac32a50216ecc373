import { accountsApi } from '@crewdocket/domain/api/accounts';
import type { PasswordReset } from '@crewdocket/domain/schemas/account';
import type { ClientType } from '@crewdocket/domain/schemas/session';
import { useState } from 'react';

import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { showToast } from '@/lib/toasts';
import type { Backend } from '@/services/backend';

import { NewPasswordForm } from './NewPasswordForm';
import { ResetCodeRequestForm } from './ResetCodeRequestForm';

const SUBTITLES: Record<ClientType, string> = {
  console: 'A code sent to your confirmed e-mail address lets you choose a new password.',
  phone: 'Ask your manager for a reset code, then enter it here.',
};

const REQUEST_LABELS: Record<ClientType, string> = {
  console: 'Get a new code',
  phone: 'I am a manager',
};

interface PasswordResetScreenProps {
  backend: Backend;
  client: ClientType;
  /** Returns to the sign-in screen. Also called after a successful reset. */
  onClose: () => void;
}

export function PasswordResetScreen({ backend, client, onClose }: PasswordResetScreenProps) {
  const [isRequesting, setIsRequesting] = useState(client === 'console');
  const [requestedUsername, setRequestedUsername] = useState('');

  async function requestCode(username: string): Promise<void> {
    await backend.request(accountsApi.requestResetCode, { body: { username } });
    setRequestedUsername(username);
    setIsRequesting(false);
  }

  async function resetPassword(body: PasswordReset): Promise<void> {
    await backend.request(accountsApi.resetPassword, { body });
    showToast('Password changed. Sign in with the new one.');
    onClose();
  }

  return (
    <EntryPage title="Reset password" subtitle={SUBTITLES[isRequesting ? 'console' : client]}>
      {!isRequesting && requestedUsername !== '' && (
        <Banner tone="info" icon="mail">
          If this account has a confirmed e-mail address, the code and your username are on their
          way.
        </Banner>
      )}
      {isRequesting ? (
        <ResetCodeRequestForm username={requestedUsername} onSubmit={requestCode} />
      ) : (
        <NewPasswordForm username={requestedUsername} onSubmit={resetPassword} />
      )}
      <Column gap={4}>
        <Button
          label={isRequesting ? 'I have a code' : REQUEST_LABELS[client]}
          variant="secondary"
          onPress={() => setIsRequesting(!isRequesting)}
        />
        <Button label="Back to sign in" variant="plain" onPress={onClose} />
      </Column>
    </EntryPage>
  );
}
