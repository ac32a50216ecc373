import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { CrashScreen } from '@/components/shared/shell/CrashScreen';
import { usePhoneServices } from '@/contexts/ServicesContext';
import { logError } from '@/lib/phone/errorLog';

export function PhoneCrashScreen({ error }: ErrorBoundaryProps) {
  const services = usePhoneServices();
  useEffect(() => logError(services, 'Render a screen', error), [services, error]);
  return <CrashScreen />;
}
