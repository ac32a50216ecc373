// The board has one handler for each event rather than one for each card. These functions map its
// elements back to data, through the attributes that its components set.
import type { BoardCard } from './boardLayout';
import type { BoardRow } from './boardRows';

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
  /** Undefined for the free space of the cell. */
  card: BoardCard | undefined;
}

export function findBoardTarget(element: EventTarget, rows: BoardRow[]): BoardTarget | undefined {
  if (!(element instanceof Element)) {
    return undefined;
  }
  const cell = element.closest<HTMLElement>(CELL_SELECTOR);
  const row = rows.find(({ personId }) => personId === cell?.dataset.personId);
  if (cell === null || row === undefined) {
    return undefined;
  }
  const columnIndex = Number(cell.dataset.columnIndex);
  const itemId = element.closest<HTMLElement>('[data-item-id]')?.dataset.itemId;
  const card = row.cards.find(
    ({ item, start }) => item.id === itemId && Math.floor(start) === columnIndex,
  );
  return { cell, row, columnIndex, card };
}

/** Undefined unless `element` is a drop zone. */
export function readPeriodCount(element: EventTarget): number | undefined {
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

export function focusCard(board: HTMLElement, personId: string, itemId: string): void {
  const controls = listControls(board, `[data-person-id="${personId}"]`);
  controls.find(({ dataset }) => dataset.itemId === itemId)?.focus();
}

function isFocused(control: Element): boolean {
  return control === document.activeElement;
}

/** One control for each cell of the row: the focused one in `cell`, and elsewhere the first. */
function listRowStops(board: HTMLElement, { cell, row }: BoardTarget): HTMLElement[] {
  return listControls(board, `[data-person-id="${row.personId}"]`).filter((control) =>
    cell.contains(control) ? isFocused(control) : control.matches(':first-child'),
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
