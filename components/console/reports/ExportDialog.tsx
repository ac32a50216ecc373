import { formatCount } from '@crewdocket/domain/format';
import { compact } from 'es-toolkit/array/compact';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryView } from '@/components/ui/QueryView';
import { useReportCount } from '@/hooks/console/reports';
import { useReportExport, type ExportFormat } from '@/hooks/console/useReportExport';
import { useReportParams } from '@/hooks/console/useReportParams';
import { saveFile } from '@/lib/console/saveFile';
import { describeError } from '@/lib/errorMessages';
import { showToast } from '@/lib/toasts';

const EXPORT_CHOICES = [
  {
    format: 'xlsx',
    title: 'Excel workbook',
    description: 'Every answer, with a sheet for each table',
  },
  {
    format: 'csv',
    title: 'Plain spreadsheet',
    description: 'A row for each report, for other programs',
  },
  { format: 'zip', title: 'PDFs', description: 'One file for each report, with its photos' },
] as const;

export function ExportDialog({ onClose }: { onClose: () => void }) {
  const { filter, isFiltered, dateRange } = useReportParams();
  const matches = useReportCount({ ...filter, voided: false });
  const { download, receivedCount } = useReportExport(filter);

  function saveExport(file: Blob, format: ExportFormat): void {
    saveFile(file, `${compact(['reports', dateRange.from, dateRange.to]).join('_')}.${format}`);
    showToast('Export downloaded');
    onClose();
  }

  function renderChoices({ count }: { count: number }) {
    return (
      <Column gap={16}>
        <AppText color="muted">
          {formatCount(count, 'report')} {isFiltered ? 'with the current filters' : 'in total'}
        </AppText>
        {download.isError && (
          <Banner tone="danger" title="No file was saved.">
            {describeError(download.error)}
          </Banner>
        )}
        {EXPORT_CHOICES.map(({ format, title, description }) => (
          <Row key={format} gap={16}>
            <Column fill>
              <AppText weight="semibold">{title}</AppText>
              <AppText variant="label" color="muted">
                {description}
              </AppText>
            </Column>
            <Button
              label={`Download ${format.toUpperCase()}`}
              variant="secondary"
              loading={download.isPending && download.variables === format}
              disabled={count === 0 || download.isPending}
              onPress={() => download.mutate(format, { onSuccess: saveExport })}
            />
          </Row>
        ))}
        {download.isPending && download.variables !== 'xlsx' && (
          <Column gap={6}>
            <ProgressBar label="Export progress" value={receivedCount} max={count} />
            <AppText variant="label" color="muted">
              {receivedCount.toLocaleString()} of {formatCount(count, 'report')}
            </AppText>
          </Column>
        )}
      </Column>
    );
  }

  return (
    <Dialog
      title="Export reports"
      width={500}
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      <QueryView query={matches}>{renderChoices}</QueryView>
    </Dialog>
  );
}
