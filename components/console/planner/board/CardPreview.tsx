import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useState, type RefObject } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { useFormatter } from '@/contexts/FormatterContext';
import { CARD_SELECTOR, findBoardTarget } from '@/lib/console/planner/boardElements';
import type { BoardRow } from '@/lib/console/planner/boardRows';
import { getCardHeadings, listWarnings } from '@/lib/console/planner/cardContent';
import {
  formatItemTime,
  getDisplayedStatus,
  isAppointment,
  listAssigneeNames,
} from '@/lib/console/planner/workItem';

import styles from './card.module.css';

const GAP = 6;
const DISMISSING_EVENTS = ['pointerdown', 'pointerleave', 'focusout', 'keydown', 'wheel'];

function showBesideCard(preview: HTMLElement | null, card: Element): void {
  if (preview === null) {
    return;
  }
  preview.togglePopover(true);
  const { left, top, bottom } = card.getBoundingClientRect();
  const fitsBelow = bottom + GAP + preview.offsetHeight <= window.innerHeight;
  preview.style.left = `${clamp(left, GAP, window.innerWidth - preview.offsetWidth - GAP)}px`;
  preview.style.top = `${fitsBelow ? bottom + GAP : top - GAP - preview.offsetHeight}px`;
}

/** The card under the mouse, or the one with the keyboard's focus. */
function usePointedCard(boardRef: RefObject<HTMLElement | null>) {
  const [element, setElement] = useState<Element | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const addListener = (name: string, selector?: string) =>
      boardRef.current?.addEventListener(
        name,
        ({ target }) =>
          setElement(selector && target instanceof Element ? target.closest(selector) : null),
        { signal: controller.signal },
      );
    addListener('pointerover', CARD_SELECTOR);
    addListener('focusin', `${CARD_SELECTOR}:focus-visible`);
    DISMISSING_EVENTS.forEach((name) => addListener(name));
    return () => controller.abort();
  }, [boardRef]);
  return element;
}

interface CardPreviewProps {
  boardRef: RefObject<HTMLElement | null>;
  rows: BoardRow[];
  now: Date;
}

/** The whole of a card that the board shortens. Screen readers have it in the card's label. */
export function CardPreview({ boardRef, rows, now }: CardPreviewProps) {
  const formatter = useFormatter();
  const element = usePointedCard(boardRef);
  const target = findBoardTarget(element, rows);
  if (element === null || target?.card === undefined) {
    return null;
  }
  const { item } = target.card;
  const { heading, detail } = getCardHeadings(item);
  const lines = [
    formatItemTime(item, formatter),
    isAppointment(item) && item.address,
    listAssigneeNames(item).join(', '),
  ];

  return (
    <div
      key={item.id}
      ref={(preview) => showBesideCard(preview, element)}
      aria-hidden
      popover="manual"
      className={styles.preview}
    >
      <AppText weight="bold">{heading}</AppText>
      {detail !== '' && <AppText variant="label">{detail}</AppText>}
      <AppText variant="caption" color="muted">
        {lines.filter(Boolean).join('\n')}
      </AppText>
      <Row wrap gap={4}>
        <StatusChip status={getDisplayedStatus(item, now)} />
        {listWarnings(item, target.row, now).map(({ label, tone }) => (
          <Chip key={label} label={label} tone={tone} />
        ))}
      </Row>
    </div>
  );
}
