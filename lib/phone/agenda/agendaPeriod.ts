// Calendar arithmetic in the phone's own time zone.
import type { Formatter } from '@crewdocket/domain/format';
import { MONDAY, type Weekday } from '@crewdocket/domain/schemas/primitives';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

const VIEW_ARITHMETIC = {
  day: { getStart: startOfDay, addUnits: addDays },
  week: { getStart: startOfWeek, addUnits: addWeeks },
  month: { getStart: startOfMonth, addUnits: addMonths },
};

const DAY_TITLE_BY_OFFSET = new Map([
  [-1, 'agenda.yesterdayDate' as const],
  [0, 'agenda.todayDate' as const],
  [1, 'agenda.tomorrowDate' as const],
]);

export type AgendaView = keyof typeof VIEW_ARITHMETIC;

/** The day, week or month that contains `date`. */
export interface AgendaPeriod {
  view: AgendaView;
  date: Date;
  /** The company's setting, which only a week needs. */
  weekStartsOn?: Weekday;
}

export function shiftPeriod({ view, date }: AgendaPeriod, periodCount: number): Date {
  return VIEW_ARITHMETIC[view].addUnits(date, periodCount);
}

export function getPeriodRange(period: AgendaPeriod): TimeRange {
  const { view, date, weekStartsOn = MONDAY } = period;
  const getStart: typeof startOfWeek = VIEW_ARITHMETIC[view].getStart;
  return {
    from: getStart(date, { weekStartsOn }).toISOString(),
    to: getStart(shiftPeriod(period, 1), { weekStartsOn }).toISOString(),
  };
}

export function isCurrentPeriod(period: AgendaPeriod, now: Date): boolean {
  return getPeriodRange(period).from === getPeriodRange({ ...period, date: now }).from;
}

function getLastInstant({ to }: TimeRange): number {
  return Date.parse(to) - 1;
}

/** The start of each day that `range` overlaps. */
export function listDays(range: TimeRange): Date[] {
  return eachDayOfInterval({ start: range.from, end: getLastInstant(range) });
}

/** "Today, 10 March" within a day of `now`, otherwise "Friday 12 March". */
export function formatDayTitle(
  day: Date,
  now: Date,
  { formatInstant, formatMessage }: Formatter,
): string {
  const code = DAY_TITLE_BY_OFFSET.get(differenceInCalendarDays(day, now));
  return code
    ? formatMessage(code, { date: formatInstant(day, 'dayMonthLong') })
    : formatInstant(day, 'dayLong');
}

export function formatPeriodTitle(period: AgendaPeriod, now: Date, formatter: Formatter): string {
  const { formatInstant } = formatter;
  const range = getPeriodRange(period);
  switch (period.view) {
    case 'day':
      return formatDayTitle(period.date, now, formatter);
    case 'week':
      return `${formatInstant(range.from, 'dayMonth')} – ${formatInstant(getLastInstant(range), 'dayMonth')}`;
    case 'month':
      return formatInstant(period.date, 'monthYear');
  }
}
