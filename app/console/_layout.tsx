import { Slot } from 'expo-router';

import { ConsoleSessionProvider } from '@/contexts/console/ConsoleSessionContext';

export default function ConsoleLayout() {
  return (
    <ConsoleSessionProvider>
      <Slot />
    </ConsoleSessionProvider>
  );
}
