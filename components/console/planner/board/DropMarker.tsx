import { useEffect, useRef } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';
import type { MoveResult } from '@/lib/console/planner/boardMove';
import { formatTimeOfDay } from '@/lib/console/planner/workItem';

import styles from './board.module.css';
import { getExtentStyle } from './boardStyle';

export interface DropMarkerProps {
  result: MoveResult;
  /** The board then scrolls to the marker. A drag scrolls it by the pointer's position. */
  isKeyboardMove: boolean;
}

/** Shows where the card that is being moved would land. */
export function DropMarker({ result, isKeyboardMove }: DropMarkerProps) {
  const formatter = useFormatter();
  const markerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (isKeyboardMove) {
      markerRef.current?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    }
  }, [isKeyboardMove, result.extent.start]);

  return (
    <div
      ref={markerRef}
      aria-hidden
      data-clash={result.conflictKind !== undefined}
      className={styles.dropMarker}
      style={getExtentStyle(result.extent)}
    >
      {formatTimeOfDay(result.after, formatter)}
      {result.conflictKind && ' Clash'}
    </div>
  );
}
