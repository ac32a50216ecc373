import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApi } from '@/contexts/ApiContext';
import { useConsoleServices } from '@/contexts/ServicesContext';
import { connectionStore, startLiveUpdates } from '@/lib/console/liveUpdates';

/** Call once, inside the signed-in console. */
export function useLiveUpdates(): void {
  const { hub } = useConsoleServices();
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => startLiveUpdates(hub, api, queryClient), [hub, api, queryClient]);
}

export function useConnectionState() {
  return useStore(connectionStore);
}
