import { PhoneNavigator } from '@/components/phone/PhoneNavigator';
import { PhoneSessionProvider } from '@/contexts/phone/PhoneSessionContext';

export default function PhoneLayout() {
  return (
    <PhoneSessionProvider>
      <PhoneNavigator />
    </PhoneSessionProvider>
  );
}
