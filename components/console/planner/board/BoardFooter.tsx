import { useFormatter } from '@/contexts/FormatterContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { describeDestination } from '@/lib/console/planner/boardMove';
import type { BoardView } from '@/lib/console/planner/plannerParams';

import styles from './board.module.css';
import type { DropMarkerProps } from './DropMarker';

const DESKTOP_HINT =
  'Click free space to book. Drag to move. Keys: arrows to select, Enter to open, Space to pick up and drop.';
const TOUCH_HINT = 'Tap free space to book, or a card to open it.';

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
  /** Identifies the drop zone under the pointer. */
  targetPeriodCount: number | undefined;
}

/** A usage hint. During a move, the destination and the drop zones of the adjacent periods. */
export function BoardFooter({
  statusId,
  view,
  isLoading,
  move,
  targetPeriodCount,
}: BoardFooterProps) {
  const formatter = useFormatter();
  const usageHint = useBreakpoint() === 'narrow' ? TOUCH_HINT : DESKTOP_HINT;
  const idleText = isLoading ? 'Loading…' : usageHint;

  return (
    <div className={styles.statusBar}>
      <div id={statusId} aria-live="polite" className={styles.status}>
        {move ? `Move to ${describeDestination(move.result, formatter)}` : idleText}
      </div>
      {move &&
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
