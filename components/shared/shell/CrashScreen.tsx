import { reloadAppAsync } from 'expo';

import { Button } from '@/components/ui/Button';
import { AppearanceProvider } from '@/contexts/AppearanceContext';

import { AppFrame } from './AppFrame';
import { EntryPage } from './EntryPage';

/** The root error boundary. It replaces the root layout, so it brings its own theme. */
export function CrashScreen() {
  return (
    <AppearanceProvider>
      <AppFrame>
        <EntryPage title="Something went wrong" subtitle="Your saved work is safe.">
          <Button label="Reload" icon="refresh-cw" onPress={() => void reloadAppAsync()} />
        </EntryPage>
      </AppFrame>
    </AppearanceProvider>
  );
}
