import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { ItemReference } from '@/services/phone/notifications';

const PATHNAMES = { appointment: '/appointments/[id]', activity: '/activities/[id]' } as const;

export function useOpenItem(): (item: ItemReference) => void {
  const router = useRouter();
  return useCallback(
    ({ itemType, itemId }) =>
      router.navigate({ pathname: PATHNAMES[itemType], params: { id: itemId } }),
    [router],
  );
}
