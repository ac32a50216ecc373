import type { BoardColumn } from '@/lib/planner/boardLayout';

import styles from './board.module.css';
import { containsInstant } from './boardStyle';

export function BoardHeader({ columns, now }: { columns: BoardColumn[]; now: Date }) {
  return (
    <div role="row" aria-rowindex={1} className={styles.header}>
      <div role="columnheader" className={styles.columnTitle}>
        Team
      </div>
      {columns.map((column) => (
        <div
          key={column.from}
          role="columnheader"
          aria-current={containsInstant(column, now.toISOString())}
          className={styles.columnTitle}
        >
          {column.title}
        </div>
      ))}
    </div>
  );
}
