import { coversDate, findClosure } from '@crewdocket/domain/rules/timeOff';
import { shiftSpanByDays } from '@crewdocket/domain/rules/timeSpan';
import { isInRange } from '@crewdocket/domain/rules/workStatus';
import {
  addCalendarDays,
  getDayRange,
  getWeekStartDate,
  isWeekendDate,
} from '@crewdocket/domain/rules/zonedTime';
import { daysInWeek } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { range } from 'es-toolkit/math/range';

import type {
  BoardAbsence,
  BoardCard,
  BoardColumn,
  BoardLayout,
  BoardSlot,
  LayoutOptions,
} from './boardLayout';
import { getDefaultInstant } from './defaultTimes';
import { describeDayOff } from './timeOffText';
import { getItemSpan, isAppointment, type WorkItem } from './workItem';

/** A card of one line, and the gap below it. */
export const LINE_HEIGHT = 24;
/** Free space under the cards, so that a full cell can still be clicked to book. */
const ROW_PADDING = 15;
const MIN_ROW_HEIGHT = 64;
/** Small enough for the whole week beside an open panel. */
const MIN_DAY_WIDTH = 56;
const FREE_WEEKEND_DAY_WIDTH = 44;

function buildColumn(dayIndex: number, options: LayoutOptions): BoardColumn {
  const { items, timeOff, timeZone, formatter } = options;
  const date = addCalendarDays(getWeekStartDate(options.date, options.weekStartsOn), dayIndex);
  const dayRange = getDayRange(date, timeZone);
  const weekday = formatter.formatCalendarDate(date, 'weekday');
  const isNarrow = isWeekendDate(date) && !items.some((item) => isInRange(item, dayRange));
  return {
    ...dayRange,
    date,
    isNarrow,
    title: isNarrow ? weekday : `${weekday} ${new Date(date).getUTCDate()}`,
    description: `on ${formatter.formatCalendarDate(date, 'dayLong')}`,
    minWidth: isNarrow ? FREE_WEEKEND_DAY_WIDTH : MIN_DAY_WIDTH,
    isShaded: isWeekendDate(date),
    closure: findClosure(timeOff, date),
  };
}

/** An appointment of several days gets a card on each of them, below the day's absences. */
function arrangeCards(
  columns: BoardColumn[],
  items: WorkItem[],
  absences: BoardAbsence[],
): BoardCard[] {
  return columns.flatMap((column, start) => {
    const absenceCount = absences.filter((absence) => absence.start === start).length;
    return items
      .filter((item) => isInRange(item, column))
      .map((item, index) => ({ item, laneIndex: absenceCount + index, start, length: 1 }));
  });
}

/** The day's default start, or the end of the person's last appointment if that is later. */
function getSlotStart({ column, items }: BoardSlot, now: Date, timeZone: string): string {
  const appointmentEnds = items
    .filter(isAppointment)
    .filter(({ status, endsAt }) => status !== 'cancelled' && endsAt < column.to)
    .map(({ endsAt }) => endsAt);
  const defaultStart = getDefaultInstant('appointment', column.date, now, timeZone);
  return max([defaultStart, ...appointmentEnds]).toISOString();
}

export function createWeekLayout(options: LayoutOptions): BoardLayout {
  const { timeZone, formatter } = options;
  const columns = range(daysInWeek).map((dayIndex) => buildColumn(dayIndex, options));
  return {
    view: 'week',
    columns,
    stepsPerColumn: 1,
    getRowHeight: (laneCount) => Math.max(laneCount * LINE_HEIGHT + ROW_PADDING, MIN_ROW_HEIGHT),
    shiftCard: ({ card, stepCount }) => ({
      span: shiftSpanByDays(getItemSpan(card.item), stepCount, timeZone),
      extent: { start: card.start + stepCount, length: 1 },
    }),
    shiftSpanByPeriods: (span, weekCount) =>
      shiftSpanByDays(span, weekCount * daysInWeek, timeZone),
    arrangeAbsences: (timeOff) =>
      columns.flatMap(({ date }, start) =>
        timeOff
          .filter((entry) => coversDate(entry, date))
          .map((entry) => ({ ...describeDayOff(entry, date, formatter), start, length: 1 })),
      ),
    arrangeCards: (items, absences) => arrangeCards(columns, items, absences),
    getSlotStart: (slot, now) => getSlotStart(slot, now, timeZone),
  };
}
