import { useMemo } from 'react';

import { useEngine, useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { buildVisibleAlerts, getRecordSources } from '@/lib/phone/agenda/overlay';
import { dismissNotice } from '@/lib/phone/notices';
import { queueAlertsRead } from '@/lib/phone/outbox/queueActions';

export function useAlerts() {
  const engine = useEngine();
  const sources = useEngineState(getRecordSources);
  const alerts = useMemo(() => buildVisibleAlerts(sources, engine.userId), [sources, engine]);
  const unreadCount = alerts.filter(({ readAt }) => readAt === null).length;
  return { alerts, unreadCount, markAllRead: () => queueAlertsRead(engine) };
}

/** The unread alerts that arrived while the app was in front, newest first. */
export function useBannerAlerts() {
  const { store } = useEngine();
  const { alerts } = useAlerts();
  const bannerAlertIds = useEngineState((state) => state.bannerAlertIds);
  return {
    alerts: alerts.filter(({ id, readAt }) => readAt === null && bannerAlertIds.includes(id)),
    dismissBanner: () => store.setState({ bannerAlertIds: [] }),
  };
}

export function useNotices() {
  const engine = useEngine();
  const notices = useEngineState((state) => state.notices);
  return { notices, dismissNotice: (id: string) => void dismissNotice(engine, id) };
}
