import { clientsApi } from '@crewdocket/domain/api/clients';
import type { ImportOptions } from '@crewdocket/domain/schemas/clientImport';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useApi } from '@/contexts/ApiContext';

import { useApiMutation } from '../useApiMutation';

/** Previews and imports one `file`. Remount the calling component for another file. */
export function useClientImport(file: File) {
  const api = useApi();
  const fileId = useId();
  const [options, setOptions] = useState<ImportOptions>({});
  const query = { ...options, fields: options.fields?.join(',') };

  const preview = useQuery({
    queryKey: [clientsApi.previewImport.path, fileId, query],
    queryFn: ({ signal }) => api.request(clientsApi.previewImport, { file, query }, { signal }),
    placeholderData: keepPreviousData,
    // Every fetch uploads the file again.
    staleTime: 'static',
    gcTime: 0,
  });
  const importMutation = useApiMutation(clientsApi.import, { changes: ['client'] });
  // Sending the encoding back skips its detection, the slowest step for a large file.
  const encoding = preview.data?.encoding;

  return {
    preview,
    importMutation,
    options,
    updateOptions: (update: ImportOptions) => setOptions({ encoding, ...options, ...update }),
    startImport: () => importMutation.mutate({ file, query: { encoding, ...query } }),
  };
}
