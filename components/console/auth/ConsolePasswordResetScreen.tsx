import { useRouter } from 'expo-router';

import { PasswordResetScreen } from '@/components/shared/account/PasswordResetScreen';
import { useConsoleServices } from '@/contexts/ServicesContext';

export function ConsolePasswordResetScreen() {
  const router = useRouter();
  const { backend } = useConsoleServices();
  return (
    <PasswordResetScreen
      backend={backend}
      client="console"
      onClose={() => router.replace('/console/sign-in')}
    />
  );
}
