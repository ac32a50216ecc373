import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { updateSettings } from '@/lib/phone/engine';
import type { Settings } from '@/lib/phone/settings';

export function useSettings() {
  const engine = useEngine();
  const settings = useEngineState((state) => state.settings);
  return {
    settings,
    updateSettings: (changes: Partial<Settings>) => updateSettings(engine, changes),
  };
}

/** `permission` is undefined until it is known, and is read again on return from system settings. */
export function useNotificationPermission() {
  const { formatMessage } = useFormatter();
  const { services, reconcileReminders } = useEngine();
  const { notifications, lifecycle } = services;
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });

  useEffect(() => lifecycle.onForeground(() => void refetch()), [lifecycle, refetch]);

  const requestPermission = useCallback(async () => {
    await notifications.requestPermission(formatMessage('alert.alertsChannel'));
    await Promise.all([refetch(), reconcileReminders()]);
  }, [notifications, formatMessage, refetch, reconcileReminders]);

  const { openSystemSettings, openExactAlarmSettings } = notifications;
  // Android chooses between an exact and an inexact alarm when a reminder is scheduled.
  const rescheduleReminders = () => reconcileReminders({ rescheduleAll: true });
  return {
    permission,
    requestPermission,
    openSystemSettings,
    openExactAlarmSettings:
      openExactAlarmSettings && (() => openExactAlarmSettings().then(rescheduleReminders)),
  };
}
