import { useState } from 'react';

import { ConsolePage } from '@/components/console/ConsolePage';
import { RecordHeader } from '@/components/console/RecordHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/States';
import { generateId } from '@/lib/console/generateId';
import { pickCsvFile } from '@/lib/console/pickCsvFile';
import { showErrorToast } from '@/lib/toasts';

import { FileImport } from './FileImport';

export function ClientImportScreen() {
  const [selection, setSelection] = useState<{ id: string; file: File }>();

  function chooseFile(): void {
    pickCsvFile().then((file) => file && setSelection({ id: generateId(), file }), showErrorToast);
  }

  return (
    <ConsolePage title="Import clients">
      <RecordHeader
        title={selection?.file.name ?? 'Bring in your client list'}
        parent={{ label: 'All clients', href: '/console/clients' }}
      >
        {selection && (
          <Button label="Choose another file" variant="secondary" onPress={chooseFile} />
        )}
      </RecordHeader>
      {selection ? (
        <FileImport key={selection.id} file={selection.file} />
      ) : (
        <Card>
          <EmptyView
            icon="upload"
            title="Choose a CSV file"
            message="Save your list from Excel or your accounting program as CSV, with one client a row. You see a preview before anything is added."
            action={<Button label="Choose file" icon="file" onPress={chooseFile} />}
          />
        </Card>
      )}
    </ConsolePage>
  );
}
