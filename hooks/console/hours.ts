import { hoursApi } from '@crewdocket/domain/api/hours';
import { getRuntimeLocale } from '@crewdocket/domain/schemas/locale';
import type { HoursFilter } from '@crewdocket/domain/schemas/timeEntry';
import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { saveFile } from '@/lib/console/saveFile';
import { showErrorToast } from '@/lib/toasts';

import { usePagedList } from '../useApiList';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

// Start and Stop are published as changes of the appointment.
const dependsOn = ['time_entry', 'appointment', 'user', 'project', 'client'] as const;

export function useHoursSummary(filter: HoursFilter) {
  return useApiQuery(hoursApi.getSummary, { query: filter }, { dependsOn });
}

export function useTimeEntries(filter: HoursFilter) {
  return usePagedList(hoursApi.listEntries, filter, { dependsOn });
}

export function useTimeEntry(id: string) {
  return useApiQuery(hoursApi.getEntry, { params: { id } }, { dependsOn, gcTime: 0 });
}

export function useCorrectTimeEntry() {
  return useApiMutation(hoursApi.correctEntry, { changes: ['time_entry', 'appointment'] });
}

export function useExportHours(filter: HoursFilter, fileName: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.request(hoursApi.exportCsv, { query: { ...filter, locale: getRuntimeLocale() } }),
    onSuccess: (file) => saveFile(file, fileName),
    onError: showErrorToast,
  });
}
