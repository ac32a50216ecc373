import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { CSSProperties } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconSet } from '@/constants/iconSet';
import { STATUS_DISPLAY } from '@/constants/statuses';
import { CHART_COLORS, type Tone } from '@/constants/theme';
import type { BoardCard } from '@/lib/console/planner/boardLayout';
import { getCardContent, type CardContext } from '@/lib/console/planner/cardContent';
import { DAY_ROW_PADDING } from '@/lib/console/planner/dayLayout';
import { LINE_HEIGHT } from '@/lib/console/planner/weekLayout';
import { getItemType, isAppointment } from '@/lib/console/planner/workItem';

import { getExtentStyle } from './boardStyle';
import styles from './card.module.css';

const LANE_GAP = 2;

/** So that colour is not the only sign of a status. */
const STATUS_ICONS: Partial<Record<keyof typeof STATUS_DISPLAY, IconName>> = {
  in_progress: 'play',
  done: 'check',
  overdue: 'clock',
};

interface WorkCardProps extends CardContext {
  card: BoardCard;
  isOpen: boolean;
  isMoving: boolean;
}

function getLaneStyle({ laneIndex, laneCount }: BoardCard, rowHeight: number): CSSProperties {
  const laneHeight =
    laneCount === undefined ? LINE_HEIGHT : (rowHeight - DAY_ROW_PADDING) / laneCount;
  return { top: laneIndex * laneHeight, height: laneHeight - LANE_GAP };
}

/** One element, whereas `Icon` is four components. */
function renderIcon(name: IconName, tone: Tone) {
  const style = { color: `var(--${tone})`, fontFamily: IconSet.getFontFamily() };
  return (
    <span key={name} aria-hidden style={style}>
      {String.fromCodePoint(Number(IconSet.glyphMap[name]))}
    </span>
  );
}

/** Has no hooks and no handlers, because a screen holds a few hundred of these. */
export function WorkCard({ card, isOpen, isMoving, ...context }: WorkCardProps) {
  const { item } = card;
  const { status, warnings, time, heading, detail, label } = getCardContent(item, context);
  const { tone } = STATUS_DISPLAY[status];
  const statusIcon = STATUS_ICONS[status];
  const isResizable = context.view === 'day' && isAppointment(item) && !isClosedStatus(item.status);

  return (
    <div
      role="button"
      tabIndex={-1}
      aria-label={label}
      aria-current={isOpen}
      data-item-id={item.id}
      data-type={getItemType(item)}
      data-status={status}
      data-moving={isMoving}
      data-lanes={card.laneCount}
      className={styles.card}
      style={{
        ...getExtentStyle(card),
        ...getLaneStyle(card, context.row.height),
        borderColor: CHART_COLORS[tone],
      }}
    >
      <div className={styles.text}>
        <span className={styles.time}>{time} </span>
        <span className={styles.heading}>{heading} </span>
        <span>{detail}</span>
      </div>
      {warnings.map((warning) => renderIcon(warning.icon, warning.tone))}
      {statusIcon && renderIcon(statusIcon, tone)}
      {isResizable &&
        ['start', 'end'].map((edge) => <div key={edge} data-edge={edge} className={styles.edge} />)}
    </div>
  );
}
