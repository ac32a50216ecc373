// The board has one handler for each event rather than one for each card. These functions map its
// elements back to data, through the attributes that its components set.
import type { BoardAbsence, BoardCard, CardEdge } from './boardLayout';
import type { BoardRow } from './boardRows';
import type { Point } from './pointerDrag';

export const CARD_SELECTOR = '[data-item-id]';
const CELL_SELECTOR = '[role="gridcell"]';
const CONTROL_SELECTOR = '[role="button"]';

export interface Direction {
  x: number;
  y: number;
}

export const ARROW_DIRECTIONS: Partial<Record<string, Direction>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

export interface BoardTarget {
  cell: HTMLElement;
  row: BoardRow;
  columnIndex: number;
  /** Both are undefined for the free space of the cell. */
  card: BoardCard | undefined;
  absence: BoardAbsence | undefined;
}

export function findBoardTarget(
  element: EventTarget | null,
  rows: BoardRow[],
): BoardTarget | undefined {
  if (!(element instanceof Element)) {
    return undefined;
  }
  const cell = element.closest<HTMLElement>(CELL_SELECTOR);
  const row = rows.find(({ personId }) => personId === cell?.dataset.personId);
  if (cell === null || row === undefined) {
    return undefined;
  }
  const columnIndex = Number(cell.dataset.columnIndex);
  const itemId = element.closest<HTMLElement>(CARD_SELECTOR)?.dataset.itemId;
  const card = row.cards.find(
    ({ item, start }) => item.id === itemId && Math.floor(start) === columnIndex,
  );
  const timeOffId = element.getAttribute('data-time-off-id');
  const absence = row.absences.find(({ timeOff }) => timeOff.id === timeOffId);
  return { cell, row, columnIndex, card, absence };
}

export function findBoardElement(): HTMLElement | null {
  return document.querySelector('[role="grid"]');
}

export function findCellAt({ clientX, clientY }: Point): Element | null {
  return document.elementFromPoint(clientX, clientY)?.closest(CELL_SELECTOR) ?? null;
}

/** Undefined unless `element` is the handle at a card's edge. */
export function readCardEdge(element: EventTarget): CardEdge | undefined {
  const edge = element instanceof HTMLElement ? element.dataset.edge : undefined;
  return edge === 'start' || edge === 'end' ? edge : undefined;
}

/** Undefined unless a drop zone is at this point. */
export function readPeriodCount({ clientX, clientY }: Point): number | undefined {
  const element = document.elementFromPoint(clientX, clientY);
  const periodCount = element instanceof HTMLElement ? element.dataset.periodCount : undefined;
  return periodCount === undefined ? undefined : Number(periodCount);
}

/** The number of columns to the left of the pointer, with a fraction. */
export function getPointerPosition({ cell, columnIndex }: BoardTarget, clientX: number): number {
  const { left, width } = cell.getBoundingClientRect();
  return columnIndex + Math.max(clientX - left, 0) / width;
}

function listControls(container: Element, cellSelector: string): HTMLElement[] {
  return [...container.querySelectorAll<HTMLElement>(`${cellSelector} ${CONTROL_SELECTOR}`)];
}

export function focusFirstControl(board: HTMLElement): void {
  listControls(board, CELL_SELECTOR)[0]?.focus();
}

/** Without `personId`, the item's card in any row. */
export function findCardElement(board: HTMLElement, itemId: string, personId?: string) {
  const controls = listControls(board, personId ? `[data-person-id="${personId}"]` : CELL_SELECTOR);
  return controls.find(({ dataset }) => dataset.itemId === itemId);
}

function isFocused(control: Element): boolean {
  return control === document.activeElement;
}

/** One control for each cell of the row: the focused one in `cell`, and elsewhere the first. */
function listRowStops(board: HTMLElement, { cell, row }: BoardTarget): HTMLElement[] {
  return listControls(board, `[data-person-id="${row.personId}"]`).filter((control) =>
    cell.contains(control)
      ? isFocused(control)
      : control === control.parentElement?.querySelector(CONTROL_SELECTOR),
  );
}

/** Up and Down visit every card and slot of a column. Left and Right change the column. */
export function focusAdjacentControl(
  board: HTMLElement,
  target: BoardTarget,
  { x, y }: Direction,
): void {
  const controls =
    x === 0
      ? listControls(board, `[data-column-index="${target.columnIndex}"]`)
      : listRowStops(board, target);
  controls[controls.findIndex(isFocused) + x + y]?.focus();
}
