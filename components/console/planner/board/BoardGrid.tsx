import type { Commitment } from '@crewdocket/domain/schemas/availability';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useId } from 'react';

import { useAppTheme } from '@/contexts/AppearanceContext';
import { useBoardFocus } from '@/hooks/console/planner/useBoardFocus';
import { useBoardInput, type BoardActions } from '@/hooks/console/planner/useBoardInput';
import { useRowWindow } from '@/hooks/console/planner/useRowWindow';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { BoardLayout } from '@/lib/console/planner/boardLayout';
import { resolveMove, type MoveResult } from '@/lib/console/planner/boardMove';
import type { BoardRow } from '@/lib/console/planner/boardRows';

import styles from './board.module.css';
import { BoardFooter } from './BoardFooter';
import { BoardHeader } from './BoardHeader';
import { BoardRowView } from './BoardRowView';
import { getBoardStyle } from './boardStyle';
import { CardPreview } from './CardPreview';

interface BoardGridProps extends BoardActions {
  label: string;
  layout: BoardLayout;
  rows: BoardRow[];
  commitments: Commitment[];
  /** Set while a request is dragged over a slot. */
  requestDrop: MoveResult | undefined;
  isLoading: boolean;
  openItemId: string | undefined;
  /** The slot from which the open form was started, if it was. */
  openSlot: { personId?: string; startsAt?: string };
}

/** An ARIA grid with one tab stop. Only the rows near the visible area are rendered. */
export function BoardGrid(props: BoardGridProps) {
  const {
    label,
    layout,
    rows,
    commitments,
    requestDrop,
    isLoading,
    openItemId,
    openSlot,
    ...actions
  } = props;
  const theme = useAppTheme();
  const now = useCurrentTime();
  const statusId = useId();
  const { handleScroll, isInWindow } = useRowWindow();
  const { boardRef, handleFocus, pinnedPersonIds } = useBoardFocus(rows, openItemId);
  const { gridHandlers, move, isKeyboardMove } = useBoardInput(layout, rows, commitments, actions);
  const result = move ? resolveMove(move, layout, commitments) : requestDrop;
  const dropMarker = result && { result, isKeyboardMove };

  function renderRow(row: BoardRow, index: number) {
    const { personId } = row;
    const isSource = personId === move?.sourceRow.personId;
    const isTarget = move
      ? personId === move.targetRow.personId && move.periodCount === undefined
      : personId === requestDrop?.after.assigneeIds[0];
    // Removing one of these rows would drop the focus or end the drag.
    const isInUse = isSource || isTarget || pinnedPersonIds.includes(personId);
    return (
      (isInUse || isInWindow(row)) && (
        <BoardRowView
          key={personId}
          row={row}
          rowNumber={index + 2}
          layout={layout}
          now={now}
          openItemId={openItemId}
          openSlotStart={personId === openSlot.personId ? openSlot.startsAt : undefined}
          movingItemId={isSource ? move.card.item.id : undefined}
          dropMarker={isTarget ? dropMarker : undefined}
        />
      )
    );
  }

  return (
    <div
      data-moving={move !== undefined}
      className={styles.container}
      style={getBoardStyle(theme, layout.columns, now)}
    >
      <div
        {...gridHandlers}
        ref={boardRef}
        role="grid"
        tabIndex={0}
        aria-label={label}
        aria-describedby={statusId}
        aria-rowcount={rows.length + 1}
        aria-busy={isLoading}
        data-view={layout.view}
        className={styles.board}
        onFocus={handleFocus}
        onScroll={handleScroll}
      >
        <BoardHeader layout={layout} now={now} onOpenClosure={actions.onOpenTimeOff} />
        <div
          role="rowgroup"
          className={styles.body}
          style={{ height: sumBy(rows, ({ height }) => height) }}
        >
          {rows.map(renderRow)}
        </div>
      </div>
      {result === undefined && <CardPreview boardRef={boardRef} rows={rows} now={now} />}
      <BoardFooter
        statusId={statusId}
        view={layout.view}
        isLoading={isLoading}
        move={dropMarker}
        isBooking={requestDrop !== undefined}
        targetPeriodCount={move?.periodCount}
      />
    </div>
  );
}
