import { useState } from 'react';

import { ConsolePage } from '@/components/console/ConsolePage';
import { RecordHeader } from '@/components/console/RecordHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/States';
import { pickClientFile } from '@/lib/console/clientFile';
import { generateId } from '@/lib/console/generateId';
import { showErrorToast } from '@/lib/toasts';

import { EarlierImports } from './EarlierImports';
import { FileImport } from './FileImport';

export function ClientImportScreen() {
  const [selection, setSelection] = useState<{ id: string; file: File }>();

  function chooseFile(): void {
    pickClientFile().then(
      (file) => file && setSelection({ id: generateId(), file }),
      showErrorToast,
    );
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
        <FileImport
          key={selection.id}
          file={selection.file}
          onUndone={() => setSelection(undefined)}
        />
      ) : (
        <Card>
          <EmptyView
            icon="upload"
            title="Choose an Excel or CSV file"
            message="Use your own list, or an export from Google Contacts, Outlook or your accounting program. You see a preview before anything is added."
            action={<Button label="Choose file" icon="file" onPress={chooseFile} />}
          />
        </Card>
      )}
      {!selection && <EarlierImports />}
    </ConsolePage>
  );
}
