import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { StorageErrorScreen } from '@/components/phone/entry/StorageErrorScreen';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { useDeviceAccess } from '@/hooks/phone/useDeviceAccess';
import { startAutoSync } from '@/lib/phone/sync/autoSync';

/** Offers only the screens that the session and the device's access allow. */
export function PhoneNavigator() {
  const { hideSplashScreen } = usePhoneServices();
  const { state } = usePhoneSession();
  const engine = state.status === 'signedIn' ? state.engine : undefined;
  const access = useDeviceAccess(engine);
  const isLoading = state.status === 'loading';

  useEffect(() => engine && startAutoSync(engine), [engine]);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading, hideSplashScreen]);

  if (isLoading) {
    return null;
  }
  if (state.status === 'unreadable') {
    return <StorageErrorScreen />;
  }

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={access === 'granted'}>
        <Stack.Screen name="(staff)" />
      </Stack.Protected>
      <Stack.Protected guard={access === 'pending' || access === 'removed' || access === 'retired'}>
        <Stack.Screen name="(entry)/pending" />
      </Stack.Protected>
      <Stack.Protected guard={access === 'expired' || access === 'suspended'}>
        <Stack.Screen name="(entry)/licence-expired" />
      </Stack.Protected>
      <Stack.Protected guard={access === undefined}>
        <Stack.Screen name="(entry)/welcome" />
        <Stack.Screen name="(entry)/join" />
        <Stack.Screen name="(entry)/sign-in" />
        <Stack.Screen name="(entry)/reset-password" />
      </Stack.Protected>
    </Stack>
  );
}
