import { Slot } from 'expo-router';

import { AppFrame } from '@/components/shared/shell/AppFrame';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { QueryCacheProvider } from '@/contexts/QueryCacheProvider';

export { CrashScreen as ErrorBoundary } from '@/components/shared/shell/CrashScreen';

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
