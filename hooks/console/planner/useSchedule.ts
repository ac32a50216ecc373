import { agendaApi } from '@crewdocket/domain/api/agenda';
import { timeOffApi } from '@crewdocket/domain/api/timeOff';
import type { CompanySchedule } from '@crewdocket/domain/schemas/agenda';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useApi } from '@/contexts/ApiContext';
import {
  getPeriodDates,
  getPeriodRange,
  shiftPeriod,
  type BoardPeriod,
} from '@/lib/console/planner/boardPeriod';
import type { WorkItem } from '@/lib/console/planner/workItem';
import type { Api } from '@/lib/sessionApi';

import { WORK_DEPENDENCIES } from './workQueries';
import { buildCompleteListQuery } from '../../useApiList';

/** Changes invalidate the cache as they happen, so a prefetched period needs no second request. */
const STALE_TIME_MS = 30_000;

function buildScheduleQuery(api: Api, period: BoardPeriod, timeZone: string) {
  const input = { query: getPeriodRange(period, timeZone) };
  return queryOptions({
    queryKey: [agendaApi.getSchedule.path, input],
    queryFn: ({ signal }) => api.request(agendaApi.getSchedule, input, { signal }),
    meta: { dependsOn: [...WORK_DEPENDENCIES, 'work_request'] },
    staleTime: STALE_TIME_MS,
  });
}

function buildTimeOffQuery(api: Api, period: BoardPeriod) {
  const dates = getPeriodDates(period);
  const query = buildCompleteListQuery(api, timeOffApi.list, dates, { dependsOn: ['time_off'] });
  return { ...query, staleTime: STALE_TIME_MS };
}

function listItems({ appointments, activities }: CompanySchedule): WorkItem[] {
  return [...appointments, ...activities];
}

/** The work and the time off in a period. Once they have loaded, the adjacent ones are prefetched. */
export function useSchedule({ view, date, weekStartsOn }: BoardPeriod) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { timeZone } = useAccount().company;
  const schedule = useQuery({
    ...buildScheduleQuery(api, { view, date, weekStartsOn }, timeZone),
    select: listItems,
  });
  const timeOffList = useQuery(buildTimeOffQuery(api, { view, date, weekStartsOn }));
  const isLoaded = schedule.isSuccess && timeOffList.isSuccess;

  useEffect(() => {
    if (!isLoaded) {
      return;
    }
    for (const periodCount of [1, -1]) {
      const adjacentPeriod = shiftPeriod({ view, date, weekStartsOn }, periodCount);
      void queryClient.prefetchQuery(buildScheduleQuery(api, adjacentPeriod, timeZone));
      void queryClient.prefetchQuery(buildTimeOffQuery(api, adjacentPeriod));
    }
  }, [api, queryClient, view, date, weekStartsOn, timeZone, isLoaded]);

  return { schedule, timeOffList };
}
