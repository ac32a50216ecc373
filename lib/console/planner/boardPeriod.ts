import {
  addCalendarDays,
  getDayRange,
  getWeekRange,
  getWeekStartDate,
} from '@crewdocket/domain/rules/zonedTime';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { daysInWeek } from 'date-fns/constants';

import type { BoardView } from './plannerParams';

/** The day `date`, or the week that contains it. */
export interface BoardPeriod {
  view: BoardView;
  date: string;
}

const dayFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'full', timeZone: 'UTC' });
const weekFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'long', timeZone: 'UTC' });

export function getPeriodRange({ view, date }: BoardPeriod, timeZone: string): TimeRange {
  return view === 'week' ? getWeekRange(date, timeZone) : getDayRange(date, timeZone);
}

export function shiftPeriod({ view, date }: BoardPeriod, periodCount: number): BoardPeriod {
  return { view, date: addCalendarDays(date, periodCount * (view === 'week' ? daysInWeek : 1)) };
}

export function formatPeriod({ view, date }: BoardPeriod): string {
  if (view === 'day') {
    return dayFormat.format(new Date(date));
  }
  const monday = getWeekStartDate(date);
  const sunday = addCalendarDays(monday, daysInWeek - 1);
  return weekFormat.formatRange(new Date(monday), new Date(sunday));
}
