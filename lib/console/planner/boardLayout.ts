// The Week and Day boards are one grid of people by time. A layout holds what differs between them.
import type { Formatter } from '@crewdocket/domain/format';
import type { TimeSpan } from '@crewdocket/domain/rules/timeSpan';
import type { Weekday } from '@crewdocket/domain/schemas/primitives';
import type { TimeRange } from '@crewdocket/domain/schemas/query';

import type { BoardView } from './plannerParams';
import type { WorkItem } from './workItem';

export interface BoardColumn extends TimeRange {
  title: string;
  /** Completes "Book Luca Bell": "on Monday 8 March" or "at 09:00". */
  description: string;
  minWidth: number;
  /** A weekend day or an hour outside the working day. */
  isShaded: boolean;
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
}

export interface BoardSlot {
  column: BoardColumn;
  /** The work of the slot's person. */
  items: WorkItem[];
}

export interface BoardLayout {
  view: BoardView;
  columns: BoardColumn[];
  /** A move snaps to steps: whole days in a week, and quarter hours in a day. */
  stepsPerColumn: number;
  shiftSpan: (span: TimeSpan, stepCount: number) => TimeSpan;
  /** Shifts to the same position on a later or earlier board. */
  shiftSpanByPeriods: (span: TimeSpan, periodCount: number) => TimeSpan;
  /** `items` must be in time order. */
  arrangeCards: (items: WorkItem[]) => BoardCard[];
  /** The start to suggest for an appointment booked in `slot`. */
  getSlotStart: (slot: BoardSlot, now: Date) => string;
}

export interface LayoutOptions {
  date: string;
  weekStartsOn: Weekday;
  items: WorkItem[];
  timeZone: string;
  formatter: Formatter;
}
