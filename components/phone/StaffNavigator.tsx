import { Stack } from 'expo-router';

import { useAppTheme } from '@/contexts/AppearanceContext';
import { usePendingPhotoRecovery } from '@/hooks/phone/photos';
import { useNotificationSetup } from '@/hooks/phone/useNotificationSetup';

export function StaffNavigator() {
  const { colors } = useAppTheme();
  useNotificationSetup();
  usePendingPhotoRecovery();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
  );
}
