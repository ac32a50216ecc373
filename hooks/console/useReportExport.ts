import { exportsApi } from '@crewdocket/domain/api/exports';
import { getRuntimeLocale } from '@crewdocket/domain/schemas/locale';
import type { ReportFilter } from '@crewdocket/domain/schemas/report';
import { useMutation } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useEffect, useRef, useState } from 'react';

import { useApi } from '@/contexts/ApiContext';
import { createMarkerCounter } from '@/lib/console/markerCounter';
import type { RequestOptions } from '@/services/backend';

const EXPORT_TIMEOUT_MS = 6 * millisecondsInHour;

/** The size of an export is unknown until it ends, so progress counts CSV rows or ZIP entries. */
const EXPORT_FORMATS = {
  csv: {
    byFilter: exportsApi.getReportsCsv,
    byIds: exportsApi.getSelectionCsv,
    recordMarker: '\r\n',
  },
  // A workbook's rows are compressed, so they cannot be counted.
  xlsx: {
    byFilter: exportsApi.getReportsXlsx,
    byIds: exportsApi.getSelectionXlsx,
    recordMarker: undefined,
  },
  zip: {
    byFilter: exportsApi.getReportsZip,
    byIds: exportsApi.getSelectionZip,
    recordMarker: 'PK\x03\x04',
  },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

interface ExportRequest {
  format: ExportFormat;
  /** Null exports every match of the filter. */
  ids: string[] | null;
}

/** Resolves only with a complete file. Unmounting the caller cancels the download. */
export function useReportExport(filter: ReportFilter) {
  const api = useApi();
  const [receivedCount, setReceivedCount] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function downloadExport({ format, ids }: ExportRequest): Promise<Blob> {
    const { byFilter, byIds, recordMarker } = EXPORT_FORMATS[format];
    const countMarkers = recordMarker === undefined ? undefined : createMarkerCounter(recordMarker);
    const locale = getRuntimeLocale();
    controllerRef.current = new AbortController();
    setReceivedCount(0);
    const options: RequestOptions = {
      signal: controllerRef.current.signal,
      timeoutMs: EXPORT_TIMEOUT_MS,
      // One marker belongs to the CSV header, or to the ZIP entry that is still arriving.
      onChunk: countMarkers && ((chunk) => setReceivedCount(Math.max(countMarkers(chunk) - 1, 0))),
    };
    return ids === null
      ? api.request(byFilter, { query: { ...filter, locale } }, options)
      : api.request(byIds, { query: { locale }, body: { ids } }, options);
  }

  return { download: useMutation({ mutationFn: downloadExport, gcTime: 0 }), receivedCount };
}
