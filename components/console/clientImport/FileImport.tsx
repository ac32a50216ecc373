import { formatCount } from '@crewdocket/domain/format';
import type { ImportResult } from '@crewdocket/domain/schemas/clientImport';
import { useRouter } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { useClientImport } from '@/hooks/console/useClientImport';
import { describeError } from '@/lib/errorMessages';

import { ColumnMapping } from './ColumnMapping';
import { ImportSample } from './ImportSample';
import { ImportSummary } from './ImportSummary';
import { RefusedRows } from './RefusedRows';

const NAME_FIELDS = ['name', 'firstName', 'lastName'];

function FinishedImport({ result }: { result: ImportResult }) {
  const router = useRouter();
  return (
    <>
      <ImportSummary title={`${formatCount(result.newCount, 'client')} imported`} result={result}>
        <Button label="See clients" onPress={() => router.push('/console/clients')} />
      </ImportSummary>
      <RefusedRows rows={result.refusedRows} />
    </>
  );
}

export function FileImport({ file }: { file: File }) {
  const { preview, importMutation, options, updateOptions, startImport } = useClientImport(file);
  if (importMutation.data !== undefined) {
    return <FinishedImport result={importMutation.data} />;
  }

  function renderPreview(result: ImportResult) {
    const hasNameColumn = result.columns.some(({ field }) => NAME_FIELDS.includes(field));
    return (
      <>
        {importMutation.error && (
          <Banner tone="danger">{describeError(importMutation.error)}</Banner>
        )}
        {hasNameColumn ? (
          <ImportSummary title={formatCount(result.newCount, 'new client')} result={result}>
            {result.newCount > 0 && (
              <Button
                label={`Import ${formatCount(result.newCount, 'client')}`}
                icon="upload"
                loading={importMutation.isPending || preview.isFetching}
                onPress={startImport}
              />
            )}
          </ImportSummary>
        ) : (
          <Banner>Choose which column holds the name.</Banner>
        )}
        <ColumnMapping result={result} options={options} onChange={updateOptions} />
        <ImportSample sample={result.sample} />
        {hasNameColumn && <RefusedRows rows={result.refusedRows} />}
      </>
    );
  }

  return <QueryView query={preview}>{renderPreview}</QueryView>;
}
