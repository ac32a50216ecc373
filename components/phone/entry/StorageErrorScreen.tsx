import { useEffect } from 'react';

import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { usePhoneServices } from '@/contexts/ServicesContext';

export function StorageErrorScreen() {
  const { formatMessage } = useFormatter();
  const { lifecycle } = usePhoneServices();
  const { restoreSession } = usePhoneSession();

  // The usual cause is a background launch while the keychain was locked.
  useEffect(() => lifecycle.onForeground(() => void restoreSession()), [lifecycle, restoreSession]);

  return (
    <EntryPage
      title={formatMessage('entry.storageErrorTitle')}
      subtitle={formatMessage('entry.storageErrorHelp')}
    >
      <Button
        label={formatMessage('common.tryAgain')}
        icon="refresh-cw"
        onPress={() => void restoreSession()}
      />
    </EntryPage>
  );
}
