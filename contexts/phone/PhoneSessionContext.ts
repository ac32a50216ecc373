import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { getPhoneSession } from '@/lib/phone/session/phoneSession';

import { usePhoneServices } from '../ServicesContext';

export const [PhoneSessionProvider, usePhoneSession] = createContextHook(() => {
  const session = getPhoneSession(usePhoneServices());
  const state = useStore(session.store);

  useEffect(() => {
    void session.restoreSession();
  }, [session]);

  return useMemo(() => ({ ...session, state }), [session, state]);
});
