import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorView, LoadingView } from '@/components/ui/States';

import { SidePanel } from './SidePanel';

interface PendingPanelProps {
  title: string;
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  onClose: () => void;
}

/** The panel of a record that is loading, could not be loaded or no longer exists. */
export function PendingPanel({ title, query, onClose }: PendingPanelProps) {
  return (
    <SidePanel title={title} onClose={onClose}>
      {query.error === null ? (
        <LoadingView />
      ) : (
        <ErrorView error={query.error} onRetry={() => void query.refetch()} />
      )}
    </SidePanel>
  );
}
