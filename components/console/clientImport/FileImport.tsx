import { formatCount } from '@crewdocket/domain/format';
import type { ImportResult } from '@crewdocket/domain/schemas/clientImport';
import { useRouter } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { LoadingView } from '@/components/ui/States';
import { useClientImport } from '@/hooks/console/useClientImport';
import { describeError } from '@/lib/errorMessages';
import { isTransientError } from '@/lib/queryClient';

import { FileFormatCard } from './FileFormatCard';
import { ImportPreview } from './ImportPreview';
import { ImportSummary } from './ImportSummary';
import { RowNotes } from './RowNotes';
import { UndoImportButton } from './UndoImportButton';

interface FileImportProps {
  file: File;
  onUndone: () => void;
}

function FinishedImport({ result, onUndone }: { result: ImportResult; onUndone: () => void }) {
  const router = useRouter();
  const { importId, newCount } = result;
  return (
    <>
      <ImportSummary title={`${formatCount(newCount, 'client')} imported`} result={result}>
        <Row wrap>
          {importId !== null && (
            <UndoImportButton id={importId} addedCount={newCount} onUndone={onUndone} />
          )}
          <Button label="See clients" onPress={() => router.push('/console/clients')} />
        </Row>
      </ImportSummary>
      <RowNotes result={result} />
    </>
  );
}

export function FileImport({ file, onUndone }: FileImportProps) {
  const clientImport = useClientImport(file);
  const { preview, lastResult, importMutation, options, updateOptions } = clientImport;
  const error = preview.error ?? importMutation.error;
  const retryAction = { label: 'Try again', onPress: () => void preview.refetch() };

  if (importMutation.data !== undefined) {
    return <FinishedImport result={importMutation.data} onUndone={onUndone} />;
  }
  return (
    <>
      {error && (
        <Banner tone="danger" action={isTransientError(preview.error) ? retryAction : undefined}>
          {describeError(error)}
        </Banner>
      )}
      {preview.isPending && <LoadingView />}
      {preview.data && <ImportPreview result={preview.data} clientImport={clientImport} />}
      {lastResult && (
        <FileFormatCard result={lastResult} options={options} onChange={updateOptions} />
      )}
    </>
  );
}
