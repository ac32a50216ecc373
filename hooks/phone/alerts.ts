import { useCallback, useMemo } from 'react';

import { useEngine, useEngineState } from '@/contexts/PhoneEngineContext';
import { applyActionToAlerts } from '@/lib/phone/agenda/applyAction';
import { dismissNotice } from '@/lib/phone/notices';
import { queueAlertsRead } from '@/lib/phone/outbox/queueActions';

/** The newest alerts, with the queued read receipts applied. */
export function useAlerts() {
  const engine = useEngine();
  const sources = useEngineState(({ alerts, actions }) => ({ alerts, actions }));
  const alerts = useMemo(
    () => sources.actions.reduce(applyActionToAlerts, sources.alerts),
    [sources],
  );
  const markRead = useCallback((ids: string[]) => queueAlertsRead(engine, ids), [engine]);
  const unreadCount = alerts.filter(({ readAt }) => readAt === null).length;
  return { alerts, unreadCount, markRead };
}

/** The unread alerts that arrived while the app was in front, newest first. */
export function useBannerAlerts() {
  const { store } = useEngine();
  const { alerts, markRead } = useAlerts();
  const bannerAlertIds = useEngineState((state) => state.bannerAlertIds);
  return {
    alerts: alerts.filter(({ id, readAt }) => readAt === null && bannerAlertIds.includes(id)),
    markRead,
    dismissBanner: () => store.setState({ bannerAlertIds: [] }),
  };
}

export function useNotices() {
  const engine = useEngine();
  const notices = useEngineState((state) => state.notices);
  return { notices, dismissNotice: (id: string) => void dismissNotice(engine, id) };
}
