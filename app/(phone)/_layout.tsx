import { PhoneNavigator } from '@/components/phone/PhoneNavigator';
import { PhoneSessionProvider } from '@/contexts/PhoneSessionContext';

export default function PhoneLayout() {
  return (
    <PhoneSessionProvider>
      <PhoneNavigator />
    </PhoneSessionProvider>
  );
}
