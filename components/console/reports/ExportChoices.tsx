import { formatCount } from '@crewdocket/domain/format';
import type { ReportMatches } from '@crewdocket/domain/schemas/reportActions';
import { compact } from 'es-toolkit/array/compact';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useReportExport, type ExportFormat } from '@/hooks/console/useReportExport';
import { useReportParams } from '@/hooks/console/useReportParams';
import { saveFile } from '@/lib/console/saveFile';
import { describeError } from '@/lib/errorMessages';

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

export interface SavedExport extends ReportMatches {
  fileName: string;
}

interface ExportChoicesProps {
  reports: ReportMatches;
  /** Follows the number of reports, such as "in total". */
  scopeText: string;
  onSaved: (savedExport: SavedExport) => void;
}

export function ExportChoices({ reports, scopeText, onSaved }: ExportChoicesProps) {
  const { filter, dateRange } = useReportParams();
  const { download, receivedCount } = useReportExport(filter);
  const { count, ids } = reports;

  function startExport(format: ExportFormat): void {
    const fileName = `${compact(['reports', dateRange.from, dateRange.to]).join('_')}.${format}`;
    // `reports` is the set at the press, whatever arrives during the download.
    function saveExport(file: Blob): void {
      saveFile(file, fileName);
      onSaved({ ...reports, fileName });
    }
    download.mutate({ format, ids }, { onSuccess: saveExport });
  }

  return (
    <Column gap={16}>
      <AppText color="muted">
        {formatCount(count, 'report')} {scopeText}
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
            loading={download.isPending && download.variables.format === format}
            disabled={count === 0 || download.isPending}
            onPress={() => startExport(format)}
          />
        </Row>
      ))}
      {download.isPending && download.variables.format !== 'xlsx' && (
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
