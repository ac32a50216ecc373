import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';

import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { usePhoneServices } from '@/contexts/ServicesContext';

import { useNotificationPermission } from './settings';
import { useOpenItem } from './useOpenItem';

/** Sets up everything that reaches the user outside the app. The app works without any of it. */
export function useNotificationSetup(): void {
  const { notifications, pushChannel } = usePhoneServices();
  const { permission, requestPermission } = useNotificationPermission();
  const openItem = useOpenItem();
  const pushDeviceId = useEngineState(({ settings, device }) =>
    settings.alertsEnabled ? device?.id : undefined,
  );

  useEffect(() => {
    if (permission === 'undetermined') {
      requestPermission().catch(noop);
    }
  }, [permission, requestPermission]);

  useEffect(() => notifications.onOpen(openItem), [notifications, openItem]);

  useEffect(() => {
    if (pushChannel === undefined || pushDeviceId === undefined) {
      return undefined;
    }
    pushChannel.register(pushDeviceId).catch(noop);
    return () => void pushChannel.unregister().catch(noop);
  }, [pushChannel, pushDeviceId]);
}
