import createContextHook from '@nkzw/create-context-hook';
import { useMemo } from 'react';

import { buildVisibleAgenda, getRecordSources, listFiledReports } from '@/lib/phone/agenda/overlay';

import { useEngine, useEngineState } from './PhoneEngineContext';

/** All downloaded work with the queued changes applied, computed once for every screen. */
export const [StoredAgendaProvider, useStoredAgenda] = createContextHook(() => {
  const { userId } = useEngine();
  const sources = useEngineState(getRecordSources);
  // Drafts are left out, so that typing in one does not render the agenda again.
  const reports = useEngineState(listFiledReports);
  return useMemo(
    () => buildVisibleAgenda({ ...sources, reports }, userId),
    [sources, reports, userId],
  );
});
