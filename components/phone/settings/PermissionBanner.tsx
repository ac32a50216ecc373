import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useNotificationPermission } from '@/hooks/phone/settings';
import { showErrorToast } from '@/lib/toasts';

export function PermissionBanner() {
  const { formatMessage } = useFormatter();
  const { permission, requestPermission, openSystemSettings } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }

  const action =
    permission === 'denied'
      ? {
          label: formatMessage('settings.openSystemSettings'),
          onPress: () => void openSystemSettings().catch(showErrorToast),
        }
      : {
          label: formatMessage('settings.allow'),
          onPress: () => void requestPermission().catch(showErrorToast),
        };
  return (
    <Banner icon="bell-off" title={formatMessage('settings.notificationsOff')} action={action}>
      {formatMessage('settings.noReminders')}
    </Banner>
  );
}
