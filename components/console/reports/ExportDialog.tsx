import { formatCount } from '@crewdocket/domain/format';
import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { QueryView } from '@/components/ui/QueryView';
import { useMatchingReports } from '@/hooks/console/reports';
import { useInvoicing } from '@/hooks/console/useInvoicing';
import { useReportParams } from '@/hooks/console/useReportParams';
import type { ReportSelectionState } from '@/hooks/console/useReportSelection';

import { ExportChoices, type SavedExport } from './ExportChoices';

interface ExportDialogProps {
  selection: ReportSelectionState;
  onClose: () => void;
}

function MatchChoices({ onSaved }: { onSaved: (savedExport: SavedExport) => void }) {
  const { filter, isFiltered } = useReportParams();
  const { data, error, refetch, isFetchedAfterMount } = useMatchingReports(filter);
  const scopeText = isFiltered ? 'with the current filters' : 'in total';
  // Ids from the cache could include a report that a colleague has invoiced since.
  return (
    <QueryView query={{ data: isFetchedAfterMount ? data : undefined, error, refetch }}>
      {(matches) => <ExportChoices reports={matches} scopeText={scopeText} onSaved={onSaved} />}
    </QueryView>
  );
}

/** Exports the ticked reports, or else all that match, and offers to mark exactly those. */
export function ExportDialog({ selection: { ids, clearSelection }, onClose }: ExportDialogProps) {
  const [hasSelection] = useState(ids.length > 0);
  const [savedExport, setSavedExport] = useState<SavedExport>();
  const exportedIds = savedExport?.ids;
  const { markReports, isPending } = useInvoicing(() => {
    clearSelection();
    onClose();
  });

  function renderContent() {
    if (savedExport !== undefined) {
      return (
        <Banner tone="success" title="Export downloaded.">
          {savedExport.fileName} holds {formatCount(savedExport.count, 'report')}.
        </Banner>
      );
    }
    return hasSelection ? (
      <ExportChoices
        reports={{ ids, count: ids.length }}
        scopeText="that you ticked"
        onSaved={setSavedExport}
      />
    ) : (
      <MatchChoices onSaved={setSavedExport} />
    );
  }

  return (
    <Dialog
      title="Export reports"
      width={500}
      onClose={onClose}
      footer={
        <>
          <Button label={savedExport ? 'Done' : 'Cancel'} variant="secondary" onPress={onClose} />
          {exportedIds && (
            <Button
              label={`Mark ${formatCount(exportedIds.length, 'report')} as invoiced`}
              loading={isPending}
              onPress={() => markReports(exportedIds, true)}
            />
          )}
        </>
      }
    >
      {renderContent()}
    </Dialog>
  );
}
