import { shiftInstant, shiftSpanByDays } from '@crewdocket/domain/rules/timeSpan';
import { getDayRange, toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit/math/range';

import type {
  BoardCard,
  BoardColumn,
  BoardExtent,
  BoardLayout,
  LayoutOptions,
} from './boardLayout';
import { getItemSpan, isAppointment, type WorkItem } from './workItem';

const WORKING_DAY = { start: '07:00', end: '19:00' };
const HOUR_WIDTH = 72;
const STEPS_PER_HOUR = 4;
const STEP_MS = millisecondsInHour / STEPS_PER_HOUR;

// In hours. A shorter card would have no room for its title.
const MIN_APPOINTMENT_LENGTH = 0.5;
const ACTIVITY_LENGTH = 1.5;

/** Every hour of the day: 23 or 25 of them when the clocks change. */
function buildHourColumns({ date, timeZone, formatter }: LayoutOptions): BoardColumn[] {
  const day = getDayRange(date, timeZone);
  return range(Date.parse(day.from), Date.parse(day.to), millisecondsInHour).map((epochMs) => {
    const from = new Date(epochMs).toISOString();
    const title = formatter.formatInstant(from, 'time');
    const { time } = toLocalDateTime(from, timeZone);
    return {
      from,
      to: shiftInstant(from, millisecondsInHour),
      title,
      description: `at ${title}`,
      minWidth: HOUR_WIDTH,
      isShaded: time < WORKING_DAY.start || time >= WORKING_DAY.end,
    };
  });
}

function startsOrEndsIn(item: WorkItem, { from, to }: BoardColumn): boolean {
  const { startsAt, endsAt } = getItemSpan(item);
  return (from <= startsAt && startsAt < to) || (from < endsAt && endsAt <= to);
}

/** The working day, extended to every hour in which work starts or ends. */
function buildColumns(options: LayoutOptions): BoardColumn[] {
  const hours = buildHourColumns(options);
  const isNeeded = (hour: BoardColumn) =>
    !hour.isShaded || options.items.some((item) => startsOrEndsIn(item, hour));
  return hours.slice(hours.findIndex(isNeeded), hours.findLastIndex(isNeeded) + 1);
}

/** The number of columns before `instant`, limited to the board. */
function getPosition(columns: BoardColumn[], instant: string): number {
  const elapsedMs = Date.parse(instant) - Date.parse(columns[0]?.from ?? instant);
  return Math.min(Math.max(elapsedMs / millisecondsInHour, 0), columns.length);
}

function getExtent(columns: BoardColumn[], item: WorkItem): BoardExtent {
  const { startsAt, endsAt } = getItemSpan(item);
  const minLength = isAppointment(item) ? MIN_APPOINTMENT_LENGTH : ACTIVITY_LENGTH;
  const start = Math.min(getPosition(columns, startsAt), columns.length - MIN_APPOINTMENT_LENGTH);
  const end = Math.max(getPosition(columns, endsAt), start + minLength);
  return { start, length: Math.min(end, columns.length) - start };
}

/** Puts each card in the first lane that is free at its start. */
function arrangeCards(columns: BoardColumn[], items: WorkItem[]): BoardCard[] {
  const laneEnds: number[] = [];
  return items.map((item) => {
    const { start, length } = getExtent(columns, item);
    const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd <= start);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = start + length;
    return { item, laneIndex, start, length };
  });
}

export function createDayLayout(options: LayoutOptions): BoardLayout {
  const columns = buildColumns(options);
  return {
    view: 'day',
    columns,
    stepsPerColumn: STEPS_PER_HOUR,
    shiftSpan: ({ startsAt, endsAt }, stepCount) => ({
      startsAt: shiftInstant(startsAt, stepCount * STEP_MS),
      endsAt: shiftInstant(endsAt, stepCount * STEP_MS),
    }),
    shiftSpanByPeriods: (span, dayCount) => shiftSpanByDays(span, dayCount, options.timeZone),
    arrangeCards: (items) => arrangeCards(columns, items),
    getSlotStart: ({ column }) => column.from,
  };
}
