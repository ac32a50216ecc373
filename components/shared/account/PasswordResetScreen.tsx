import { accountsApi } from '@crewdocket/domain/api/accounts';
import type { PlainMessageCode } from '@crewdocket/domain/i18n/message';
import type { PasswordReset } from '@crewdocket/domain/schemas/account';
import type { ClientType } from '@crewdocket/domain/schemas/session';
import { useState } from 'react';

import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { showToast } from '@/lib/toasts';
import type { Backend } from '@/services/backend';

import { NewPasswordForm } from './NewPasswordForm';
import { ResetCodeRequestForm } from './ResetCodeRequestForm';

const SUBTITLES: Record<ClientType, PlainMessageCode> = {
  console: 'account.resetByEmail',
  phone: 'account.resetByManager',
};

const REQUEST_LABELS: Record<ClientType, PlainMessageCode> = {
  console: 'account.getNewCode',
  phone: 'account.iAmManager',
};

interface PasswordResetScreenProps {
  backend: Backend;
  client: ClientType;
  /** Returns to the sign-in screen. Also called after a successful reset. */
  onClose: () => void;
}

export function PasswordResetScreen({ backend, client, onClose }: PasswordResetScreenProps) {
  const { formatMessage } = useFormatter();
  const [isRequesting, setIsRequesting] = useState(client === 'console');
  const [requestedUsername, setRequestedUsername] = useState('');

  async function requestCode(username: string): Promise<void> {
    await backend.request(accountsApi.requestResetCode, { body: { username } });
    setRequestedUsername(username);
    setIsRequesting(false);
  }

  async function resetPassword(body: PasswordReset): Promise<void> {
    await backend.request(accountsApi.resetPassword, { body });
    showToast(formatMessage('account.passwordWasReset'));
    onClose();
  }

  return (
    <EntryPage
      title={formatMessage('account.resetPassword')}
      subtitle={formatMessage(SUBTITLES[isRequesting ? 'console' : client])}
    >
      {!isRequesting && requestedUsername !== '' && (
        <Banner tone="info" icon="mail">
          {formatMessage('account.codeOnItsWay')}
        </Banner>
      )}
      {isRequesting ? (
        <ResetCodeRequestForm username={requestedUsername} onSubmit={requestCode} />
      ) : (
        <NewPasswordForm username={requestedUsername} onSubmit={resetPassword} />
      )}
      <Column gap={4}>
        <Button
          label={formatMessage(isRequesting ? 'account.haveCode' : REQUEST_LABELS[client])}
          variant="secondary"
          onPress={() => setIsRequesting(!isRequesting)}
        />
        <Button label={formatMessage('account.backToSignIn')} variant="plain" onPress={onClose} />
      </Column>
    </EntryPage>
  );
}
