import { Slot } from 'expo-router';

import { AppFrame } from '@/components/shell/AppFrame';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { QueryCacheProvider } from '@/contexts/QueryCacheProvider';

export default function RootLayout() {
  return (
    <QueryCacheProvider>
      <AppearanceProvider>
        <AppFrame>
          <Slot />
        </AppFrame>
      </AppearanceProvider>
    </QueryCacheProvider>
  );
}
