import { memoize } from 'es-toolkit/function/memoize';
import { useState } from 'react';

import { generateId } from '@/lib/console/generateId';

/** Gives equal contents one idempotency key, so that a retry after a lost response is a repeat. */
export function useContentId(): (content: object) => string {
  const [getId] = useState(() => memoize((_json: string) => generateId()));
  return (content) => getId(JSON.stringify(content));
}
