import type { Account } from '@crewdocket/domain/schemas/session';
import type { ReactNode } from 'react';

import { AccountContext } from '@/contexts/AccountContext';
import { ApiContext } from '@/contexts/ApiContext';
import { ClockOffsetContext } from '@/contexts/ClockOffsetContext';
import { PhoneEngineContext, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { usePhoneSession } from '@/contexts/phone/PhoneSessionContext';
import { StoredAgendaProvider } from '@/contexts/phone/StoredAgendaContext';
import { QueryCacheProvider } from '@/contexts/QueryCacheProvider';

function AccountProvider({ fallback, children }: { fallback: Account; children: ReactNode }) {
  const account = useEngineState(({ replica }) => replica.records.account[0] ?? fallback);
  return <AccountContext value={account}>{children}</AccountContext>;
}

function ClockOffsetProvider({ children }: { children: ReactNode }) {
  const offsetMs = useEngineState(({ clock }) => clock.offsetMs);
  return <ClockOffsetContext value={offsetMs}>{children}</ClockOffsetContext>;
}

/** Renders nothing between a sign-out and the navigator's switch to Welcome. */
export function SignedInProviders({ children }: { children: ReactNode }) {
  const { state } = usePhoneSession();
  if (state.status !== 'signedIn') {
    return null;
  }

  return (
    <PhoneEngineContext value={state.engine}>
      <ApiContext value={state.api}>
        <QueryCacheProvider key={state.engine.userId}>
          <AccountProvider fallback={state.initialAccount}>
            <ClockOffsetProvider>
              <StoredAgendaProvider>{children}</StoredAgendaProvider>
            </ClockOffsetProvider>
          </AccountProvider>
        </QueryCacheProvider>
      </ApiContext>
    </PhoneEngineContext>
  );
}
