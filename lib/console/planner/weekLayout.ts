import { shiftSpanByDays } from '@crewdocket/domain/rules/timeSpan';
import {
  addCalendarDays,
  getDayRange,
  getWeekday,
  getWeekStartDate,
  toCalendarDate,
} from '@crewdocket/domain/rules/zonedTime';
import { daysInWeek } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { range } from 'es-toolkit/math/range';

import type { BoardCard, BoardColumn, BoardLayout, BoardSlot, LayoutOptions } from './boardLayout';
import { getDefaultInstant } from './defaultTimes';
import { isAppointment, isInRange, type WorkItem } from './workItem';

const WEEKEND_DAYS = [6, 0];
const DAY_WIDTH = 108;
const FREE_WEEKEND_DAY_WIDTH = 42;

function buildColumn(dayIndex: number, options: LayoutOptions): BoardColumn {
  const { items, timeZone, formatter } = options;
  const date = addCalendarDays(getWeekStartDate(options.date, options.weekStartsOn), dayIndex);
  const dayRange = getDayRange(date, timeZone);
  const weekday = formatter.formatCalendarDate(date, 'weekday');
  const isWeekend = WEEKEND_DAYS.includes(getWeekday(date));
  const isNarrow = isWeekend && !items.some((item) => isInRange(item, dayRange));
  return {
    ...dayRange,
    title: isNarrow ? weekday : `${weekday} ${new Date(date).getUTCDate()}`,
    description: `on ${formatter.formatCalendarDate(date, 'dayLong')}`,
    minWidth: isNarrow ? FREE_WEEKEND_DAY_WIDTH : DAY_WIDTH,
    isShaded: isWeekend,
  };
}

/** An appointment of several days gets a card on each of them. */
function arrangeCards(columns: BoardColumn[], items: WorkItem[]): BoardCard[] {
  return columns.flatMap((column, columnIndex) =>
    items
      .filter((item) => isInRange(item, column))
      .map((item, laneIndex) => ({ item, laneIndex, start: columnIndex, length: 1 })),
  );
}

/** The day's default start, or the end of the person's last appointment if that is later. */
function getSlotStart({ column, items }: BoardSlot, now: Date, timeZone: string): string {
  const date = toCalendarDate(column.from, timeZone);
  const appointmentEnds = items
    .filter(isAppointment)
    .filter(({ status, endsAt }) => status !== 'cancelled' && endsAt < column.to)
    .map(({ endsAt }) => endsAt);
  const defaultStart = getDefaultInstant('appointment', date, now, timeZone);
  return max([defaultStart, ...appointmentEnds]).toISOString();
}

export function createWeekLayout(options: LayoutOptions): BoardLayout {
  const { timeZone } = options;
  const columns = range(daysInWeek).map((dayIndex) => buildColumn(dayIndex, options));
  return {
    view: 'week',
    columns,
    stepsPerColumn: 1,
    shiftSpan: (span, stepCount) => shiftSpanByDays(span, stepCount, timeZone),
    shiftSpanByPeriods: (span, weekCount) =>
      shiftSpanByDays(span, weekCount * daysInWeek, timeZone),
    arrangeCards: (items) => arrangeCards(columns, items),
    getSlotStart: (slot, now) => getSlotStart(slot, now, timeZone),
  };
}
