import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { createConsoleSession } from '@/lib/console/consoleSession';

import { useConsoleServices } from '../ServicesContext';

export const [ConsoleSessionProvider, useConsoleSession] = createContextHook(() => {
  const { backend } = useConsoleServices();
  const [session] = useState(() => createConsoleSession(backend));
  const state = useStore(session.store);

  useEffect(() => {
    void session.restoreSession();
  }, [session]);

  return useMemo(() => ({ ...session, state }), [session, state]);
});
