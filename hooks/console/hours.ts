import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { timeOffApi } from '@crewdocket/domain/api/timeOff';
import type { HoursCheckQuery } from '@crewdocket/domain/schemas/hoursCheck';
import { getRuntimeLocale } from '@crewdocket/domain/schemas/locale';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import type {
  HoursFilter,
  TimeEntry,
  TimeEntryDecision,
} from '@crewdocket/domain/schemas/timeEntry';
import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { saveFile } from '@/lib/console/saveFile';
import { showErrorToast } from '@/lib/toasts';

import { useCompleteList, usePagedList } from '../useApiList';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { WORK_DEPENDENCIES } from './planner/workQueries';

// Start and Stop are published as changes of the appointment.
const dependsOn = ['time_entry', 'appointment', 'user', 'project', 'client'] as const;
const changes = ['time_entry', 'appointment'] as const;

/** A clock passes 12 hours, and a phone syncs, without any event. */
const CHECK_INTERVAL_MS = 60_000;

export function useHoursSummary(filter: HoursFilter) {
  return useApiQuery(hoursApi.getSummary, { query: filter }, { dependsOn });
}

export function useTimesheet(filter: HoursFilter) {
  return useApiQuery(hoursApi.getTimesheet, { query: filter }, { dependsOn });
}

export function useHoursChecks(query: HoursCheckQuery) {
  const options = { dependsOn, refetchInterval: CHECK_INTERVAL_MS };
  return useApiQuery(hoursApi.listChecks, { query }, options);
}

export function useTimeEntries(filter: HoursFilter) {
  return usePagedList(hoursApi.listEntries, { ...filter, includeDeleted: true }, { dependsOn });
}

export function useTimeEntry(id: string) {
  return useApiQuery(hoursApi.getEntry, { params: { id } }, { dependsOn, gcTime: 0 });
}

export function useTimeOffOnDates(dates: string[]) {
  const query = { firstDate: dates[0] ?? '', lastDate: dates.at(-1) };
  const options = { dependsOn: ['time_off'] as const, enabled: dates.length > 0 };
  return useCompleteList(timeOffApi.list, query, options);
}

/** Disabled until a person and a valid day are chosen. */
export function useAppointmentsOfDay(assigneeId: string, day: TimeRange | undefined) {
  const options = { dependsOn, enabled: assigneeId !== '' && day !== undefined };
  return useCompleteList(appointmentsApi.list, { ...day, assigneeId }, options);
}

/** Disabled while `id` is empty. */
export function useChosenAppointment(id: string) {
  return useApiQuery(
    appointmentsApi.get,
    { params: { id } },
    { dependsOn: WORK_DEPENDENCIES, enabled: id !== '' },
  );
}

export function useCreateTimeEntry() {
  return useApiMutation(hoursApi.createEntry, { changes });
}

export function useCorrectTimeEntry() {
  return useApiMutation(hoursApi.correctEntry, { changes });
}

export function useDecideTimeEntry() {
  const { mutateAsync } = useApiMutation(hoursApi.decideEntry, { changes });
  return ({ id, revision }: TimeEntry, decision: TimeEntryDecision['decision']) =>
    mutateAsync({ params: { id }, body: { decision, revision } });
}

export function useTravelRule() {
  return useApiQuery(hoursApi.getTravelRule, {}, { dependsOn: ['company'] });
}

export function useSetTravelRule() {
  return useApiMutation(hoursApi.setTravelRule, { changes: ['company', 'time_entry'] });
}

/** `baseName` is the file's name without its extension. */
export function useExportHours(filter: HoursFilter, baseName: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (format: 'xlsx' | 'csv') =>
      format === 'xlsx'
        ? api.request(hoursApi.exportXlsx, { query: filter })
        : api.request(hoursApi.exportCsv, { query: { ...filter, locale: getRuntimeLocale() } }),
    onSuccess: (file, format) => saveFile(file, `${baseName}.${format}`),
    onError: showErrorToast,
  });
}
