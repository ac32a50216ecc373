import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';

import type { BoardLayout } from '@/lib/console/planner/boardLayout';

import styles from './board.module.css';
import { containsInstant } from './boardStyle';

/** Scrolls a narrow board sideways until the column of `header` is in view. */
function revealColumn(header: HTMLElement | null): void {
  const board = header?.closest('[role="grid"]');
  if (header && board) {
    board.scrollLeft = header.offsetLeft + header.offsetWidth - board.clientWidth;
  }
}

interface BoardHeaderProps {
  layout: BoardLayout;
  now: Date;
  onOpenClosure: (closure: TimeOff) => void;
}

export function BoardHeader({ layout: { view, columns }, now, onOpenClosure }: BoardHeaderProps) {
  const currentColumn = columns.find((column) => containsInstant(column, now.toISOString()));

  function renderTitle(title: string, closure: TimeOff | undefined) {
    if (closure === undefined) {
      return title;
    }
    return (
      <button
        type="button"
        title={closure.note}
        className={styles.closure}
        onClick={() => onOpenClosure(closure)}
      >
        {title} · Closed
      </button>
    );
  }

  return (
    <div role="row" aria-rowindex={1} className={styles.header}>
      <div role="columnheader" className={styles.columnTitle}>
        {renderTitle('Team', view === 'day' ? columns[0]?.closure : undefined)}
      </div>
      {columns.map((column) => (
        <div
          key={column.from}
          ref={column === currentColumn ? revealColumn : undefined}
          role="columnheader"
          aria-current={column === currentColumn}
          className={styles.columnTitle}
        >
          {renderTitle(
            column.title,
            view === 'week' && !column.isNarrow ? column.closure : undefined,
          )}
        </div>
      ))}
    </div>
  );
}
