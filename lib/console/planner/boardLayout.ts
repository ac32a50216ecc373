// The Week and Day boards are one grid of people by time. A layout holds what differs between them.
import type { Formatter } from '@crewdocket/domain/format';
import type { TimeSpan } from '@crewdocket/domain/rules/timeSpan';
import type { Weekday } from '@crewdocket/domain/schemas/primitives';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';

import type { BoardView } from './plannerParams';
import type { WorkItem } from './workItem';

export interface BoardColumn extends TimeRange {
  date: string;
  title: string;
  /** Completes "Book Luca Bell": "on Monday 8 March" or "at 09:00". */
  description: string;
  minWidth: number;
  /** A weekend day without work, which stays at `minWidth`. */
  isNarrow: boolean;
  /** A weekend day or an hour outside the working day. */
  isShaded: boolean;
  closure: TimeOff | undefined;
}

/** A horizontal extent, measured in columns from the board's first. */
export interface BoardExtent {
  start: number;
  length: number;
}

export interface BoardCard extends BoardExtent {
  item: WorkItem;
  /** Cards that would cover each other are stacked in separate lanes. */
  laneIndex: number;
  /** The number of lanes that share the row's height. Undefined for a card of one line. */
  laneCount?: number;
}

/** A person's time off on one day. */
export interface BoardAbsence extends BoardExtent {
  timeOff: TimeOff;
  label: string;
  isWholeDay: boolean;
}

export interface BoardSlot {
  column: BoardColumn;
  /** The work of the slot's person. */
  items: WorkItem[];
}

export type CardEdge = 'start' | 'end';

/** A move by `stepCount` steps: of the whole card, or with `edge` of that edge alone. */
export interface CardShift {
  card: BoardCard;
  /** Negative for a move to an earlier time. */
  stepCount: number;
  edge?: CardEdge;
}

export interface BoardLayout {
  view: BoardView;
  columns: BoardColumn[];
  /** A move snaps to steps: whole days in a week, and quarter hours in a day. */
  stepsPerColumn: number;
  getRowHeight: (laneCount: number) => number;
  shiftCard: (shift: CardShift) => { span: TimeSpan; extent: BoardExtent };
  /** Shifts to the same position on a later or earlier board. */
  shiftSpanByPeriods: (span: TimeSpan, periodCount: number) => TimeSpan;
  /** `timeOff` is one person's. */
  arrangeAbsences: (timeOff: TimeOff[]) => BoardAbsence[];
  /** `items` must be in time order. */
  arrangeCards: (items: WorkItem[], absences: BoardAbsence[]) => BoardCard[];
  /** The start to suggest for an appointment booked in `slot`. */
  getSlotStart: (slot: BoardSlot, now: Date) => string;
}

export interface LayoutOptions {
  date: string;
  weekStartsOn: Weekday;
  items: WorkItem[];
  timeOff: TimeOff[];
  timeZone: string;
  formatter: Formatter;
}
