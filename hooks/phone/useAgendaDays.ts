import { useMemo } from 'react';

import { getPeriodRange, type AgendaPeriod } from '@/lib/agenda/agendaPeriod';
import { groupByDay } from '@/lib/agenda/agendaRows';

import { useAgenda } from './agenda';

export function useAgendaDays(period: AgendaPeriod) {
  const { from, to } = getPeriodRange(period);
  const { status, appointments, activities } = useAgenda({ from, to });
  const days = useMemo(
    () => groupByDay({ appointments, activities }, { from, to }),
    [appointments, activities, from, to],
  );
  return { status, appointments, days };
}
