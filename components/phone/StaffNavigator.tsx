import { Stack } from 'expo-router';

import { useAppTheme } from '@/contexts/AppearanceContext';
import { useNotificationSetup } from '@/hooks/phone/useNotificationSetup';

export function StaffNavigator() {
  const { colors } = useAppTheme();
  useNotificationSetup();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
  );
}
