import { Redirect } from 'expo-router';

import { Column, Row } from '@/components/ui/Layout';
import { ErrorView, LoadingView } from '@/components/ui/States';
import { ApiContext } from '@/contexts/ApiContext';
import { useConsoleSession } from '@/contexts/console/ConsoleSessionContext';
import { QueryCacheProvider } from '@/contexts/QueryCacheProvider';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { SuspensionBanner } from './account/SuspensionBanner';
import { ConnectionBanner } from './ConnectionBanner';
import { ConsoleSidebar } from './ConsoleSidebar';
import { ManagerProviders } from './ManagerProviders';
import { PageOutlet } from './PageOutlet';

/** The layout of every console page that requires a signed-in manager. */
export function ManagerShell() {
  const { state, restoreSession } = useConsoleSession();
  const hasSidebar = useBreakpoint() === 'wide';

  if (state.status === 'loading') {
    return <LoadingView />;
  }
  if (state.status === 'unreachable') {
    return <ErrorView error={state.error} onRetry={() => void restoreSession()} />;
  }
  if (state.status === 'signedOut') {
    return <Redirect href="/console/sign-in" />;
  }

  return (
    <ApiContext value={state.api}>
      <QueryCacheProvider key={state.initialAccount.user.id}>
        <ManagerProviders initialAccount={state.initialAccount}>
          <Row fill gap={0} align="stretch">
            {hasSidebar && <ConsoleSidebar />}
            <Column fill>
              <ConnectionBanner />
              <SuspensionBanner />
              <PageOutlet />
            </Column>
          </Row>
        </ManagerProviders>
      </QueryCacheProvider>
    </ApiContext>
  );
}
