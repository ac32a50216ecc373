import { createContext } from 'react';

import type { Api } from '@/lib/sessionApi';

import { useRequiredContext } from './useRequiredContext';

/** Provided by the signed-in part of the console and of the phone app. */
export const ApiContext = createContext<Api | undefined>(undefined);

export function useApi(): Api {
  return useRequiredContext(ApiContext, 'ApiContext');
}
