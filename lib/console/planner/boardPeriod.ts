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

const dayFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'full', timeZone: 'UTC' });
const weekFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'long', timeZone: 'UTC' });

export function getPeriodRange(period: BoardPeriod, timeZone: string): TimeRange {
  const { view, date, weekStartsOn } = period;
  return view === 'week' ? getWeekRange(date, timeZone, weekStartsOn) : getDayRange(date, timeZone);
}

export function shiftPeriod(period: BoardPeriod, periodCount: number): BoardPeriod {
  const dayCount = periodCount * (period.view === 'week' ? daysInWeek : 1);
  return { ...period, date: addCalendarDays(period.date, dayCount) };
}

export function formatPeriod({ view, date, weekStartsOn }: BoardPeriod): string {
  if (view === 'day') {
    return dayFormat.format(new Date(date));
  }
  const firstDate = getWeekStartDate(date, weekStartsOn);
  const lastDate = addCalendarDays(firstDate, daysInWeek - 1);
  return weekFormat.formatRange(new Date(firstDate), new Date(lastDate));
}
