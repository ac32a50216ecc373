import type { Account } from '@crewdocket/domain/schemas/session';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** Provided by the signed-in part of the console and of the phone app. */
export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
