import { Fragment, memo } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';
import type {
  BoardAbsence,
  BoardColumn,
  BoardExtent,
  BoardLayout,
} from '@/lib/console/planner/boardLayout';
import type { BoardRow } from '@/lib/console/planner/boardRows';

import styles from './board.module.css';
import { containsInstant, getExtentStyle } from './boardStyle';
import { DropMarker, type DropMarkerProps } from './DropMarker';
import { WorkCard } from './WorkCard';

interface BoardRowViewProps {
  row: BoardRow;
  /** Counted from 1, including the header row. */
  rowNumber: number;
  layout: BoardLayout;
  now: Date;
  openItemId: string | undefined;
  /** The start of the slot in this row from which the open form was started. */
  openSlotStart: string | undefined;
  movingItemId: string | undefined;
  dropMarker: DropMarkerProps | undefined;
}

function renderAbsence(absence: BoardAbsence) {
  const { timeOff, label, isWholeDay } = absence;
  return (
    <Fragment key={timeOff.id}>
      <div
        data-whole-day={isWholeDay}
        className={styles.hatching}
        style={getExtentStyle(absence, 0)}
      />
      <div
        role="button"
        tabIndex={-1}
        title={timeOff.note || label}
        data-time-off-id={timeOff.id}
        className={styles.absence}
        style={getExtentStyle(absence)}
      >
        {label}
      </div>
    </Fragment>
  );
}

export const BoardRowView = memo(function BoardRowView(props: BoardRowViewProps) {
  const { row, rowNumber, layout, now, openItemId, openSlotStart, movingItemId, dropMarker } =
    props;
  const { personId, personName, isAssignable, top, height } = row;
  const { view, columns } = layout;
  const formatter = useFormatter();

  function renderCell(column: BoardColumn, columnIndex: number) {
    const startsInCell = ({ start }: BoardExtent) => Math.floor(start) === columnIndex;
    return (
      <div
        key={columnIndex}
        role="gridcell"
        data-person-id={personId}
        data-column-index={columnIndex}
        data-shaded={column.isShaded || !isAssignable}
        data-narrow={column.isNarrow}
        data-current={containsInstant(column, now.toISOString())}
        data-closed={column.closure !== undefined}
        className={styles.cell}
      >
        {row.absences.filter(startsInCell).map(renderAbsence)}
        {row.cards.filter(startsInCell).map((card) => (
          <WorkCard
            key={card.item.id}
            {...{ card, view, row, column, now, formatter }}
            isOpen={card.item.id === openItemId}
            isMoving={card.item.id === movingItemId}
          />
        ))}
        {isAssignable && (
          <div
            role="button"
            tabIndex={-1}
            aria-label={`Book ${personName} ${column.description}`}
            aria-current={openSlotStart !== undefined && containsInstant(column, openSlotStart)}
            className={styles.slot}
          />
        )}
        {dropMarker && startsInCell(dropMarker.result.extent) && <DropMarker {...dropMarker} />}
      </div>
    );
  }

  return (
    <div role="row" aria-rowindex={rowNumber} className={styles.row} style={{ top, height }}>
      <div role="rowheader" className={styles.person}>
        <div title={personName} className={styles.personName}>
          {personName}
        </div>
        {row.summary}
      </div>
      {columns.map(renderCell)}
    </div>
  );
});
