import { reloadAppAsync } from 'expo';

import { Button } from '@/components/ui/Button';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { useFormatter } from '@/contexts/FormatterContext';

import { AppFrame } from './AppFrame';
import { EntryPage } from './EntryPage';

/** The root error boundary. It replaces the root layout, so it brings its own theme. */
export function CrashScreen() {
  const { formatMessage } = useFormatter();
  return (
    <AppearanceProvider>
      <AppFrame>
        <EntryPage
          title={formatMessage('common.crashTitle')}
          subtitle={formatMessage('common.crashMessage')}
        >
          <Button
            label={formatMessage('common.reload')}
            icon="refresh-cw"
            onPress={() => void reloadAppAsync()}
          />
        </EntryPage>
      </AppFrame>
    </AppearanceProvider>
  );
}
