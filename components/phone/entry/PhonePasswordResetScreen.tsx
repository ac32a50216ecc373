import { useRouter } from 'expo-router';

import { PasswordResetScreen } from '@/components/shared/account/PasswordResetScreen';
import { usePhoneServices } from '@/contexts/ServicesContext';

export function PhonePasswordResetScreen() {
  const router = useRouter();
  const { backend } = usePhoneServices();
  return (
    <PasswordResetScreen
      backend={backend}
      client="phone"
      onClose={() => router.dismissTo('/sign-in')}
    />
  );
}
