import type { BoardColumn } from '@/lib/console/planner/boardLayout';

import styles from './board.module.css';
import { containsInstant } from './boardStyle';

/** Scrolls a narrow board sideways until the column of `header` is in view. */
function revealColumn(header: HTMLElement | null): void {
  const board = header?.closest('[role="grid"]');
  if (header && board) {
    board.scrollLeft = header.offsetLeft + header.offsetWidth - board.clientWidth;
  }
}

export function BoardHeader({ columns, now }: { columns: BoardColumn[]; now: Date }) {
  const currentColumn = columns.find((column) => containsInstant(column, now.toISOString()));

  return (
    <div role="row" aria-rowindex={1} className={styles.header}>
      <div role="columnheader" className={styles.columnTitle}>
        Team
      </div>
      {columns.map((column) => (
        <div
          key={column.from}
          ref={column === currentColumn ? revealColumn : undefined}
          role="columnheader"
          aria-current={column === currentColumn}
          className={styles.columnTitle}
        >
          {column.title}
        </div>
      ))}
    </div>
  );
}
