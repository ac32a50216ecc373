import { getDayRange, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import { calendarDateSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import { useAccount } from '@/contexts/AccountContext';
import { getPresetRange, parseDateRange } from '@/lib/console/dateRange';
import type { NewEntryDefaults } from '@/lib/console/hours/entryForm';
import { parseId } from '@/lib/console/parseId';

import { useCurrentTime } from '../useCurrentTime';
import { useUrlParams } from './useUrlParams';

const viewSchema = z.enum(['timesheet', 'entries', 'totals']).catch('timesheet');

/** `add` holds the day of a new entry. */
const CLOSED_PANEL = {
  entry: undefined,
  add: undefined,
  person: undefined,
  appointment: undefined,
};

type ParamName = 'from' | 'to' | 'userId' | 'projectId' | 'view' | keyof typeof CLOSED_PANEL;

/** The state of the Hours page, which lives in the URL. A malformed value is ignored. */
export function useHoursParams() {
  const { timeZone, weekStartsOn } = useAccount().company;
  const today = toCalendarDate(useCurrentTime(), timeZone);
  const { params, pushParams } = useUrlParams<ParamName>();

  const { from, to } = parseDateRange(params);
  const dateRange = from && to ? { from, to } : getPresetRange('thisWeek', today, weekStartsOn);
  const filter = {
    from: getDayRange(dateRange.from, timeZone).from,
    to: getDayRange(dateRange.to, timeZone).to,
    userId: parseId(params.userId),
    projectId: parseId(params.projectId),
  };

  const newDate = calendarDateSchema.safeParse(params.add).data;
  const newEntry: NewEntryDefaults | undefined = newDate
    ? { date: newDate, userId: parseId(params.person), appointmentId: parseId(params.appointment) }
    : undefined;

  function openNewEntry(defaults: Partial<NewEntryDefaults> = {}): void {
    const latestDate = dateRange.to < today ? dateRange.to : today;
    const { date = latestDate, userId = filter.userId, appointmentId } = defaults;
    pushParams({ ...CLOSED_PANEL, add: date, person: userId, appointment: appointmentId });
  }

  return {
    dateRange,
    filter,
    view: viewSchema.parse(params.view),
    openEntryId: parseId(params.entry),
    newEntry,
    pushParams,
    openEntry: (id: string) => pushParams({ ...CLOSED_PANEL, entry: id }),
    openNewEntry,
    closePanel: () => pushParams(CLOSED_PANEL),
  };
}

export type HoursParams = ReturnType<typeof useHoursParams>;
