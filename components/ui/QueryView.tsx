import { hasErrorCode } from '@crewdocket/domain/errors';
import type { ReactNode } from 'react';

import { ErrorView, LoadingView } from './States';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/**
 * Draws the loading and error states of a query. Loaded data stays visible if a refetch fails,
 * unless the record has been deleted.
 */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) {
    return children(query.data);
  }
  if (query.error) {
    return <ErrorView error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <LoadingView />;
}
