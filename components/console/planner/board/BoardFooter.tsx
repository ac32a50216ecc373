import { useFormatter } from '@/contexts/FormatterContext';
import { useConflicts } from '@/hooks/console/planner/workQueries';
import { describeDestination } from '@/lib/console/planner/boardMove';
import { filterConflicts } from '@/lib/console/planner/conflictText';
import type { BoardView } from '@/lib/console/planner/plannerParams';
import { isAppointment } from '@/lib/console/planner/workItem';

import styles from './board.module.css';
import type { DropMarkerProps } from './DropMarker';

const USAGE_HINT =
  'Click free space to book. Drag to move; by touch, hold first. Keys: arrows select, Enter opens, Space picks up and drops.';

const DROP_ZONES = [
  { periodCount: -1, direction: 'Previous', keyName: 'Page Up' },
  { periodCount: 1, direction: 'Next', keyName: 'Page Down' },
];

interface BoardFooterProps {
  /** The id of the status text, which describes the grid. */
  statusId: string;
  view: BoardView;
  isLoading: boolean;
  /** Set while a card is being moved. */
  move: DropMarkerProps | undefined;
  /** True when `move` is that of a request, which can be dropped only on a slot. */
  isBooking: boolean;
  /** Identifies the drop zone under the pointer. */
  targetPeriodCount: number | undefined;
}

/** A usage hint. During a move, the destination and the drop zones of the adjacent periods. */
export function BoardFooter({
  statusId,
  view,
  isLoading,
  move,
  isBooking,
  targetPeriodCount,
}: BoardFooterProps) {
  const formatter = useFormatter();
  const idleText = isLoading ? 'Loading…' : USAGE_HINT;
  const item = move?.result.after;
  // The board does not hold the work of the adjacent periods.
  const isOffBoard = item !== undefined && isAppointment(item) && targetPeriodCount !== undefined;
  const conflicts = useConflicts(isOffBoard ? item : undefined);
  const [offBoardConflict] = filterConflicts(conflicts, item?.assigneeIds ?? []);
  const conflictKind = offBoardConflict?.kind ?? move?.result.conflictKind;

  return (
    <div className={styles.statusBar}>
      <div id={statusId} aria-live="polite" className={styles.status}>
        {move
          ? `${isBooking ? 'Book for' : 'Move to'} ${describeDestination({ ...move.result, conflictKind }, formatter)}`
          : idleText}
      </div>
      {move &&
        !isBooking &&
        DROP_ZONES.map(({ periodCount, direction, keyName }) => (
          <div
            key={periodCount}
            data-period-count={periodCount}
            data-hovered={periodCount === targetPeriodCount}
            className={styles.dropZone}
          >
            {direction} {view}
            {move.isKeyboardMove && `: ${keyName}`}
          </div>
        ))}
    </div>
  );
}
