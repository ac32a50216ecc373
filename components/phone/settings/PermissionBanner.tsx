import { Banner } from '@/components/ui/Banner';
import { useNotificationPermission } from '@/hooks/phone/settings';
import { showErrorToast } from '@/lib/toasts';

export function PermissionBanner() {
  const { permission, requestPermission, openSystemSettings } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }

  const action =
    permission === 'denied'
      ? { label: 'Open settings', onPress: () => void openSystemSettings().catch(showErrorToast) }
      : { label: 'Allow', onPress: () => void requestPermission().catch(showErrorToast) };
  return (
    <Banner icon="bell-off" title="Notifications are off." action={action}>
      You get no reminders.
    </Banner>
  );
}
