import { Slot } from 'expo-router';

import { ConsoleSessionProvider } from '@/contexts/ConsoleSessionContext';

export default function ConsoleLayout() {
  return (
    <ConsoleSessionProvider>
      <Slot />
    </ConsoleSessionProvider>
  );
}
