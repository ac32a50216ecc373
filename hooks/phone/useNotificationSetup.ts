import { useEffect, useRef } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { createErrorLogger } from '@/lib/phone/errorLog';

import { useNotificationPermission } from './settings';
import { useOpenItem } from './useOpenItem';

/** A scheduled reminder holds finished text. */
function useReminderTranslation(): void {
  const { reconcileReminders } = useEngine();
  const formatter = useFormatter();
  const appliedFormatterRef = useRef(formatter);

  useEffect(() => {
    if (formatter !== appliedFormatterRef.current) {
      appliedFormatterRef.current = formatter;
      void reconcileReminders();
    }
  }, [formatter, reconcileReminders]);
}

/** Sets up everything that reaches the user outside the app. The app works without any of it. */
export function useNotificationSetup(): void {
  const services = usePhoneServices();
  const { notifications, pushChannel } = services;
  const { permission, requestPermission } = useNotificationPermission();
  const openItem = useOpenItem();
  const pushDeviceId = useEngineState(({ settings, device }) =>
    settings.alertsEnabled ? device?.id : undefined,
  );

  useEffect(() => {
    if (permission === 'undetermined') {
      requestPermission().catch(createErrorLogger(services, 'Ask for notifications'));
    }
  }, [services, permission, requestPermission]);

  useReminderTranslation();
  useEffect(() => notifications.onOpen(openItem), [notifications, openItem]);

  useEffect(() => {
    if (pushChannel === undefined || pushDeviceId === undefined) {
      return undefined;
    }
    const logFailure = createErrorLogger(services, 'Change the push registration');
    pushChannel.register(pushDeviceId).catch(logFailure);
    return () => void pushChannel.unregister().catch(logFailure);
  }, [services, pushChannel, pushDeviceId]);
}
