import { planningApi } from '@crewdocket/domain/api/planning';
import { timeOffApi } from '@crewdocket/domain/api/timeOff';
import { keepPreviousData } from '@tanstack/react-query';

import { WORK_DEPENDENCIES } from './workQueries';
import { useCompleteList } from '../../useApiList';
import { useApiMutation } from '../../useApiMutation';
import { useApiQuery } from '../../useApiQuery';

/** A closure also cancels or books the appointments of the series that skip closed days. */
const TIME_OFF_CHANGE = { changes: ['time_off', 'appointment'] } as const;
const COVER_OPTIONS = { dependsOn: [...WORK_DEPENDENCIES, 'time_off'], gcTime: 0 } as const;

/** Everyone's time off and the closures. Without `lastDate`, all from `firstDate` on. */
export function useTimeOffList(period: { firstDate: string; lastDate?: string }) {
  return useCompleteList(timeOffApi.list, period, { dependsOn: ['time_off'] });
}

export function useTimeOff(id: string) {
  return useApiQuery(timeOffApi.get, { params: { id } }, { dependsOn: ['time_off'] });
}

export function useHolidays(region: string) {
  const options = { dependsOn: ['company'], placeholderData: keepPreviousData } as const;
  return useApiQuery(timeOffApi.getHolidays, { query: { region } }, options);
}

export function useTimeOffCover(id: string) {
  return useApiQuery(planningApi.getTimeOffCover, { params: { id } }, COVER_OPTIONS);
}

export function useLeaverCover(userId: string) {
  return useApiQuery(planningApi.getLeaverCover, { params: { id: userId } }, COVER_OPTIONS);
}

export function useCreateTimeOff() {
  return useApiMutation(timeOffApi.create, TIME_OFF_CHANGE);
}

export function useUpdateTimeOff() {
  return useApiMutation(timeOffApi.update, TIME_OFF_CHANGE);
}

export function useDeleteTimeOff() {
  return useApiMutation(timeOffApi.delete, TIME_OFF_CHANGE);
}

export function useAddClosures() {
  return useApiMutation(timeOffApi.addClosures, TIME_OFF_CHANGE);
}
