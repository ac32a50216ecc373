import { PhoneNavigator } from '@/components/phone/PhoneNavigator';
import { PhoneSessionProvider } from '@/contexts/phone/PhoneSessionContext';

export { PhoneCrashScreen as ErrorBoundary } from '@/components/phone/PhoneCrashScreen';

export default function PhoneLayout() {
  return (
    <PhoneSessionProvider>
      <PhoneNavigator />
    </PhoneSessionProvider>
  );
}
