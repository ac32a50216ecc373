import { Slot } from 'expo-router';

import { AppFrame } from '@/components/shell/AppFrame';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { QueryCacheProvider } from '@/contexts/QueryCacheProvider';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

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
