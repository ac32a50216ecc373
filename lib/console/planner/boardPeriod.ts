import { createFormatter } from '@crewdocket/domain/format';
import {
  addCalendarDays,
  getDayRange,
  getWeekRange,
  getWeekStartDate,
} from '@crewdocket/domain/rules/zonedTime';
import type { Weekday } from '@crewdocket/domain/schemas/primitives';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { daysInWeek } from 'date-fns/constants';

import type { BoardView } from './plannerParams';

/** The day `date`, or the week that contains it. */
export interface BoardPeriod {
  view: BoardView;
  date: string;
  weekStartsOn: Weekday;
}

const { dateLocale } = createFormatter({});
const dayFormat = new Intl.DateTimeFormat(dateLocale, { dateStyle: 'full', timeZone: 'UTC' });
const weekFormat = new Intl.DateTimeFormat(dateLocale, { dateStyle: 'long', timeZone: 'UTC' });

export function getPeriodRange(period: BoardPeriod, timeZone: string): TimeRange {
  const { view, date, weekStartsOn } = period;
  return view === 'week' ? getWeekRange(date, timeZone, weekStartsOn) : getDayRange(date, timeZone);
}

export function shiftPeriod(period: BoardPeriod, periodCount: number): BoardPeriod {
  const dayCount = periodCount * (period.view === 'week' ? daysInWeek : 1);
  return { ...period, date: addCalendarDays(period.date, dayCount) };
}

export function getPeriodDates({ view, date, weekStartsOn }: BoardPeriod) {
  if (view === 'day') {
    return { firstDate: date, lastDate: date };
  }
  const firstDate = getWeekStartDate(date, weekStartsOn);
  return { firstDate, lastDate: addCalendarDays(firstDate, daysInWeek - 1) };
}

export function formatPeriod(period: BoardPeriod): string {
  const { firstDate, lastDate } = getPeriodDates(period);
  return period.view === 'day'
    ? dayFormat.format(new Date(firstDate))
    : weekFormat.formatRange(new Date(firstDate), new Date(lastDate));
}
