import { formatCount } from '@crewdocket/domain/format';
import type { ImportResult } from '@crewdocket/domain/schemas/clientImport';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Layout';
import type { useClientImport } from '@/hooks/console/useClientImport';

import { ColumnMapping, getColumnLabel } from './ColumnMapping';
import { ImportSample } from './ImportSample';
import { ImportSummary } from './ImportSummary';
import { RowNotes } from './RowNotes';

const NAME_FIELDS = ['name', 'firstName', 'lastName'];

interface ImportPreviewProps {
  result: ImportResult;
  clientImport: ReturnType<typeof useClientImport>;
}

function ImportActions({
  result: { newCount, incompleteCount },
  clientImport,
}: ImportPreviewProps) {
  const { preview, importMutation, completeClients, setCompleteClients, startImport } =
    clientImport;
  const hasEffect = newCount > 0 || (completeClients && incompleteCount > 0);
  return (
    <Row wrap gap={16}>
      {incompleteCount > 0 && (
        <Checkbox
          label={`Fill in missing details of ${formatCount(incompleteCount, 'existing client')}`}
          value={completeClients}
          onChange={setCompleteClients}
        />
      )}
      {hasEffect && (
        <Button
          label={newCount > 0 ? `Import ${formatCount(newCount, 'client')}` : 'Save details'}
          icon="upload"
          loading={importMutation.isPending || preview.isFetching}
          onPress={startImport}
        />
      )}
    </Row>
  );
}

export function ImportPreview({ result, clientImport }: ImportPreviewProps) {
  const { columns, sheet, sheets } = result;
  const hasNameColumn = columns.some(({ field }) => NAME_FIELDS.includes(field));
  const ignoredLabels = columns.flatMap((column, index) =>
    column.field === 'ignored' && column.example !== '' ? [getColumnLabel(column, index)] : [],
  );
  const otherSheets = sheets.filter((name) => name !== sheet);

  return (
    <>
      {hasNameColumn ? (
        <ImportSummary title={formatCount(result.newCount, 'new client')} result={result}>
          <ImportActions result={result} clientImport={clientImport} />
        </ImportSummary>
      ) : (
        <Banner>Choose which column holds the name.</Banner>
      )}
      {hasNameColumn && ignoredLabels.length > 0 && (
        <Banner title="Columns with data that are not imported:">
          {ignoredLabels.join(', ')}. You can change that under Columns in your file.
        </Banner>
      )}
      {otherSheets.length > 0 && (
        <Banner tone="info" title="Sheets that are not imported:">
          {otherSheets.join(', ')}. You can choose one under File format.
        </Banner>
      )}
      <ImportSample sample={result.sample} />
      {hasNameColumn && <RowNotes result={result} />}
      <ColumnMapping
        columns={columns}
        options={clientImport.options}
        onChange={clientImport.updateOptions}
      />
    </>
  );
}
