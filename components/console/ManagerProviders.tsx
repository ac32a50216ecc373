import { authApi } from '@crewdocket/domain/api/auth';
import { createFormatter } from '@crewdocket/domain/format';
import type { Account } from '@crewdocket/domain/schemas/session';
import { useMemo, type ReactNode } from 'react';

import { AccountContext } from '@/contexts/AccountContext';
import { DensityContext } from '@/contexts/AppearanceContext';
import { FormatterContext } from '@/contexts/FormatterContext';
import { useLiveUpdates } from '@/hooks/console/liveUpdates';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { LeaveGuardProvider } from './LeaveGuard';

interface ManagerProvidersProps {
  initialAccount: Account;
  children: ReactNode;
}

export function ManagerProviders({ initialAccount, children }: ManagerProvidersProps) {
  useLiveUpdates();
  const density = useBreakpoint() === 'narrow' ? 'comfortable' : 'compact';
  const { data: account = initialAccount } = useApiQuery(
    authApi.getAccount,
    {},
    { dependsOn: ['user', 'company'] },
  );
  const { timeZone } = account.company;
  const formatter = useMemo(() => createFormatter({ timeZone }), [timeZone]);

  return (
    <AccountContext value={account}>
      <FormatterContext value={formatter}>
        <DensityContext value={density}>
          <LeaveGuardProvider>{children}</LeaveGuardProvider>
        </DensityContext>
      </FormatterContext>
    </AccountContext>
  );
}
