import { coversDate, findClosure, getTimeOffSpan } from '@crewdocket/domain/rules/timeOff';
import { shiftInstant, shiftSpanByDays, type TimeSpan } from '@crewdocket/domain/rules/timeSpan';
import { getDayRange, toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { millisecondsInHour } from 'date-fns/constants';
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import type {
  BoardCard,
  BoardColumn,
  BoardExtent,
  BoardLayout,
  CardShift,
  LayoutOptions,
} from './boardLayout';
import { describeDayOff } from './timeOffText';
import { getItemSpan, type WorkItem } from './workItem';

const WORKING_DAY = { start: '07:00', end: '19:00' };
const HOUR_WIDTH = 60;
const STEPS_PER_HOUR = 4;
const STEP_MS = millisecondsInHour / STEPS_PER_HOUR;
const LANE_HEIGHT = 35;
const MIN_LANE_COUNT = 2;
/** Free space under the cards, for booking and for the label of time off. */
export const DAY_ROW_PADDING = 17;

// In hours. A shorter card would have no room for its title.
const MIN_APPOINTMENT_LENGTH = 0.5;
const ACTIVITY_LENGTH = 1.5;

/** Every hour of the day: 23 or 25 of them when the clocks change. */
function buildHourColumns({ date, timeOff, timeZone, formatter }: LayoutOptions): BoardColumn[] {
  const day = getDayRange(date, timeZone);
  return range(Date.parse(day.from), Date.parse(day.to), millisecondsInHour).map((epochMs) => {
    const from = new Date(epochMs).toISOString();
    const title = formatter.formatInstant(from, 'time');
    const { time } = toLocalDateTime(from, timeZone);
    return {
      from,
      to: shiftInstant(from, millisecondsInHour),
      date,
      title,
      description: `at ${title}`,
      minWidth: HOUR_WIDTH,
      isNarrow: false,
      isShaded: time < WORKING_DAY.start || time >= WORKING_DAY.end,
      closure: findClosure(timeOff, date),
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

/** The part of `span` that is on the board. */
function getExtent(columns: BoardColumn[], span: TimeSpan): BoardExtent {
  function getPosition(instant: string): number {
    const elapsedMs = Date.parse(instant) - Date.parse(columns[0]?.from ?? instant);
    return clamp(elapsedMs / millisecondsInHour, 0, columns.length);
  }
  const start = getPosition(span.startsAt);
  return { start, length: getPosition(span.endsAt) - start };
}

function getCardExtent(columns: BoardColumn[], span: TimeSpan): BoardExtent {
  const extent = getExtent(columns, span);
  const minLength = span.startsAt === span.endsAt ? ACTIVITY_LENGTH : MIN_APPOINTMENT_LENGTH;
  const start = Math.min(extent.start, columns.length - MIN_APPOINTMENT_LENGTH);
  return { start, length: Math.min(Math.max(extent.length, minLength), columns.length - start) };
}

/** Puts each card in the first free lane. The cards of an overlapping group share the height. */
function arrangeCards(columns: BoardColumn[], items: WorkItem[]): BoardCard[] {
  let laneEnds: number[] = [];
  const cards = items.map((item) => {
    const { start, length } = getCardExtent(columns, getItemSpan(item));
    if (laneEnds.every((laneEnd) => laneEnd <= start)) {
      laneEnds = [];
    }
    const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd <= start);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = start + length;
    return { item, laneIndex, start, length, groupLanes: laneEnds };
  });
  return cards.map(({ groupLanes, ...card }) => ({ ...card, laneCount: groupLanes.length }));
}

/** The moved edge lands on a quarter hour, and leaves the card at least one step long. */
function shiftSpan({ card, stepCount, edge }: CardShift): TimeSpan {
  const span = getItemSpan(card.item);
  if (stepCount === 0) {
    return span;
  }
  const [startMs, endMs] = [Date.parse(span.startsAt), Date.parse(span.endsAt)];
  const edgeMs = edge === 'end' ? endMs : startMs;
  const offsetMs = (Math.floor(edgeMs / STEP_MS) + stepCount) * STEP_MS - edgeMs;
  const maxShorteningMs = Math.max(endMs - startMs - STEP_MS, 0);
  switch (edge) {
    case 'start':
      return {
        ...span,
        startsAt: shiftInstant(span.startsAt, Math.min(offsetMs, maxShorteningMs)),
      };
    case 'end':
      return { ...span, endsAt: shiftInstant(span.endsAt, Math.max(offsetMs, -maxShorteningMs)) };
    default:
      return {
        startsAt: shiftInstant(span.startsAt, offsetMs),
        endsAt: shiftInstant(span.endsAt, offsetMs),
      };
  }
}

export function createDayLayout(options: LayoutOptions): BoardLayout {
  const { date, timeZone, formatter } = options;
  const columns = buildColumns(options);
  return {
    view: 'day',
    columns,
    stepsPerColumn: STEPS_PER_HOUR,
    getRowHeight: (laneCount) =>
      Math.max(laneCount, MIN_LANE_COUNT) * LANE_HEIGHT + DAY_ROW_PADDING,
    shiftCard(shift) {
      const span = shiftSpan(shift);
      return { span, extent: getCardExtent(columns, span) };
    },
    shiftSpanByPeriods: (span, dayCount) => shiftSpanByDays(span, dayCount, timeZone),
    arrangeAbsences: (timeOff) =>
      timeOff
        .filter((entry) => coversDate(entry, date))
        .map((entry) => ({
          ...describeDayOff(entry, date, formatter),
          ...getExtent(columns, getTimeOffSpan(entry, timeZone)),
        }))
        .filter(({ length }) => length > 0),
    arrangeCards: (items) => arrangeCards(columns, items),
    getSlotStart: ({ column }) => column.from,
  };
}
