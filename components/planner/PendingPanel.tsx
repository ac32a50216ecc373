import { hasErrorCode } from '@crewdocket/domain/errors';
import type { UseQueryResult } from '@tanstack/react-query';

import { SidePanel } from '@/components/console/SidePanel';
import { EmptyView, ErrorView, LoadingView } from '@/components/ui/States';
import { usePlannerUrl } from '@/hooks/console/planner/usePlannerUrl';

interface PendingPanelProps {
  title: string;
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
}

/** The panel of an item that is loading, could not be loaded or no longer exists. */
export function PendingPanel({ title, query }: PendingPanelProps) {
  const { closePanel } = usePlannerUrl();

  function renderState() {
    if (query.error === null) {
      return <LoadingView />;
    }
    if (hasErrorCode(query.error, 'not_found')) {
      return <EmptyView icon="trash-2" title="Not found" message={query.error.message} />;
    }
    return <ErrorView error={query.error} onRetry={() => void query.refetch()} />;
  }

  return (
    <SidePanel title={title} onClose={closePanel}>
      {renderState()}
    </SidePanel>
  );
}
