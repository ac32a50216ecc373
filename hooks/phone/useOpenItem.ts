import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { queueAlertsRead } from '@/lib/phone/outbox/queueActions';
import { showErrorToast } from '@/lib/toasts';
import type { ItemReference } from '@/services/phone/notifications';

const PATHNAMES = { appointment: '/appointments/[id]', activity: '/activities/[id]' } as const;

/** Opening an item also marks its alerts as read. */
export function useOpenItem(): (item: ItemReference) => void {
  const router = useRouter();
  const engine = useEngine();
  return useCallback(
    ({ itemType, itemId }) => {
      queueAlertsRead(engine, itemId).catch(showErrorToast);
      router.navigate({ pathname: PATHNAMES[itemType], params: { id: itemId } });
    },
    [router, engine],
  );
}
