import { useEffect } from 'react';

import { EntryPage } from '@/components/shared/shell/EntryPage';
import { Button } from '@/components/ui/Button';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { usePhoneServices } from '@/contexts/ServicesContext';

export function StorageErrorScreen() {
  const { lifecycle } = usePhoneServices();
  const { restoreSession } = usePhoneSession();

  // The usual cause is a background launch while the keychain was locked.
  useEffect(() => lifecycle.onForeground(() => void restoreSession()), [lifecycle, restoreSession]);

  return (
    <EntryPage
      title="Could not open your data"
      subtitle="Nothing was deleted. If this happens again, restart the phone."
    >
      <Button label="Try again" icon="refresh-cw" onPress={() => void restoreSession()} />
    </EntryPage>
  );
}
