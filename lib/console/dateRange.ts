import type { Formatter } from '@crewdocket/domain/format';
import { addCalendarDays, getDayRange, getWeekStartDate } from '@crewdocket/domain/rules/zonedTime';
import { calendarDateSchema, MONDAY, type Weekday } from '@crewdocket/domain/schemas/primitives';
import type { TimeRange } from '@crewdocket/domain/schemas/query';

/** Calendar dates such as "2027-03-01", both included. An undefined end is open. */
export interface DateRange {
  from: string | undefined;
  to: string | undefined;
}

function getWeekDates(date: string, weekStartsOn: Weekday) {
  const from = getWeekStartDate(date, weekStartsOn);
  return { from, to: addCalendarDays(from, 6) };
}

function getMonthStartDate(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

function getMonthDates(date: string) {
  const from = getMonthStartDate(date);
  const nextMonthStart = getMonthStartDate(addCalendarDays(from, 31));
  return { from, to: addCalendarDays(nextMonthStart, -1) };
}

const PRESET_RANGES = {
  today: (today: string) => ({ from: today, to: today }),
  last7Days: (today: string) => ({ from: addCalendarDays(today, -6), to: today }),
  thisWeek: getWeekDates,
  lastWeek: (today: string, weekStartsOn: Weekday) =>
    getWeekDates(addCalendarDays(today, -7), weekStartsOn),
  thisMonth: getMonthDates,
  lastMonth: (today: string) => getMonthDates(addCalendarDays(getMonthStartDate(today), -1)),
};

export type DatePreset = keyof typeof PRESET_RANGES;

export function getPresetRange(preset: DatePreset, today: string, weekStartsOn: Weekday = MONDAY) {
  return PRESET_RANGES[preset](today, weekStartsOn);
}

/** Reads a range from URL parameters, ignoring a malformed date and an end before the start. */
export function parseDateRange(params: Partial<DateRange>): DateRange {
  const from = calendarDateSchema.safeParse(params.from).data;
  const to = calendarDateSchema.safeParse(params.to).data;
  const isReversed = from !== undefined && to !== undefined && to < from;
  return { from, to: isReversed ? undefined : to };
}

/** The half-open interval of instants that the dates cover in `timeZone`. */
export function toInstantBounds({ from, to }: DateRange, timeZone: string): Partial<TimeRange> {
  return {
    from: from && getDayRange(from, timeZone).from,
    to: to && getDayRange(to, timeZone).to,
  };
}

export function formatDateRange({ from, to }: DateRange, formatter: Formatter): string {
  if (from === undefined) {
    return to === undefined ? 'Any date' : `Until ${formatter.formatCalendarDate(to, 'date')}`;
  }
  if (to === undefined) {
    return `From ${formatter.formatCalendarDate(from, 'date')}`;
  }
  const options = { dateStyle: 'medium', timeZone: 'UTC' } as const;
  const dateFormat = new Intl.DateTimeFormat(formatter.dateLocale, options);
  return dateFormat.formatRange(new Date(from), new Date(to));
}
