import { useEffect, useLayoutEffect, useRef, useState, type FocusEvent } from 'react';

import { findBoardTarget, findCardElement } from '@/lib/console/planner/boardElements';
import type { BoardRow } from '@/lib/console/planner/boardRows';

/** Keeps the open card in view, and the focus on a card that moves to another cell. */
export function useBoardFocus(rows: BoardRow[], openItemId: string | undefined) {
  const boardRef = useRef<HTMLDivElement>(null);
  const focusedCardRef = useRef<HTMLElement>(undefined);
  const [focusedPersonId, setFocusedPersonId] = useState<string>();
  const openRows = rows.filter(({ cards }) => cards.some(({ item }) => item.id === openItemId));
  const openRow = openRows.find(({ personId }) => personId === focusedPersonId) ?? openRows[0];
  const openPersonId = openRow?.personId;

  useEffect(() => {
    if (boardRef.current && openItemId && openPersonId) {
      findCardElement(boardRef.current, openItemId, openPersonId)?.scrollIntoView({
        block: 'nearest',
        inline: 'nearest',
      });
    }
  }, [openItemId, openPersonId]);

  useLayoutEffect(() => {
    const [board, card] = [boardRef.current, focusedCardRef.current];
    if (board && card && !card.isConnected) {
      focusedCardRef.current = undefined;
      if (document.activeElement === document.body) {
        (findCardElement(board, card.dataset.itemId ?? '') ?? board).focus({ preventScroll: true });
      }
    }
  });

  function handleFocus({ target }: FocusEvent<HTMLElement>): void {
    const boardTarget = findBoardTarget(target, rows);
    focusedCardRef.current = boardTarget?.card && target;
    setFocusedPersonId(boardTarget?.row.personId);
  }

  // The arrow keys can reach only a row that is rendered.
  const focusedIndex = rows.findIndex(({ personId }) => personId === focusedPersonId);
  const reachableRows = rows.filter((_row, index) => Math.abs(index - focusedIndex) <= 1);
  const pinnedPersonIds = [openPersonId, ...reachableRows.map(({ personId }) => personId)];

  return { boardRef, handleFocus, pinnedPersonIds };
}
