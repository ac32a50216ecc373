import { clientsApi } from '@crewdocket/domain/api/clients';
import { LIMITS } from '@crewdocket/domain/limits';
import type { ImportOptions, ImportResult } from '@crewdocket/domain/schemas/clientImport';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useApi } from '@/contexts/ApiContext';
import { readChosenFile } from '@/lib/console/clientFile';

import { useApiMutation } from '../useApiMutation';

/** Previews and imports one `chosenFile`. Remount the calling component for another file. */
export function useClientImport(chosenFile: File) {
  const api = useApi();
  const fileId = useId();
  const [options, setOptions] = useState<ImportOptions>({});
  const [completeClients, setCompleteClients] = useState(false);
  // Lets the user correct an option with which the file cannot be read.
  const [earlierResult, setEarlierResult] = useState<ImportResult>();
  const query = { ...options, fields: options.fields?.join(',') };

  const preview = useQuery({
    queryKey: [clientsApi.previewImport.path, fileId, query],
    queryFn: async ({ signal }) => {
      const file = await readChosenFile(chosenFile);
      return api.request(clientsApi.previewImport, { file, query }, { signal });
    },
    placeholderData: keepPreviousData,
    // Every fetch uploads the file again.
    staleTime: 'static',
    gcTime: 0,
  });
  const lastResult = preview.data ?? earlierResult;
  // Sending the encoding back skips its detection, which takes a second for a large file.
  const encoding = lastResult?.encoding;

  const importRequest = useApiMutation(clientsApi.import, { changes: ['client'] });
  const importMutation = useMutation({
    mutationFn: async () => {
      const fileName = chosenFile.name.slice(0, LIMITS.nameLength);
      return importRequest.mutateAsync({
        file: await readChosenFile(chosenFile),
        query: { encoding, ...query, fileName, completeClients },
      });
    },
  });

  function updateOptions(update: ImportOptions): void {
    setEarlierResult(lastResult);
    setOptions({ encoding, ...options, ...update });
  }

  return {
    preview,
    lastResult,
    importMutation,
    options,
    updateOptions,
    completeClients,
    setCompleteClients,
    startImport: () => importMutation.mutate(),
  };
}
