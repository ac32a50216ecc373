import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';

import { Icon, type IconName } from '@/components/ui/Icon';
import { STATUS_DISPLAY } from '@/constants/statuses';
import type { Theme } from '@/constants/theme';
import type { BoardCard } from '@/lib/console/planner/boardLayout';
import { LANE_HEIGHT } from '@/lib/console/planner/boardRows';
import { getCardContent, type CardContext } from '@/lib/console/planner/cardContent';
import { getItemType } from '@/lib/console/planner/workItem';

import styles from './board.module.css';
import { getExtentStyle } from './boardStyle';

const ICON_SIZE = 12;

/** So that colour is not the only sign of a status. */
const STATUS_ICONS: Partial<Record<keyof typeof STATUS_DISPLAY, IconName>> = {
  in_progress: 'play',
  done: 'check',
  overdue: 'clock',
};

interface WorkCardProps extends CardContext {
  card: BoardCard;
  tones: Theme['tones'];
  isOpen: boolean;
  isMoving: boolean;
}

/** Has no hooks and no handlers, because a screen holds a few hundred of these. */
export function WorkCard({ card, tones, isOpen, isMoving, ...context }: WorkCardProps) {
  const { item, laneIndex } = card;
  const { status, hasClash, isUnseen, heading, detail, label } = getCardContent(item, context);
  const { tone } = STATUS_DISPLAY[status];
  const statusIcon = STATUS_ICONS[status];

  return (
    <div
      role="button"
      tabIndex={-1}
      title={label}
      aria-label={label}
      aria-current={isOpen}
      draggable={!isClosedStatus(item.status)}
      data-item-id={item.id}
      data-type={getItemType(item)}
      data-status={status}
      data-clash={hasClash}
      data-moving={isMoving}
      className={styles.card}
      style={{
        ...getExtentStyle(card),
        top: laneIndex * LANE_HEIGHT,
        color: tones[tone].text,
        backgroundColor: tones[tone].tint,
      }}
    >
      <div className={styles.heading}>{heading}</div>
      <div className={styles.footer}>
        <div className={styles.detail}>{detail}</div>
        {hasClash && <Icon name="alert-triangle" size={ICON_SIZE} color="danger" />}
        {isUnseen && <Icon name="eye-off" size={ICON_SIZE} color={tone} />}
        {statusIcon && <Icon name={statusIcon} size={ICON_SIZE} color={tone} />}
      </div>
    </div>
  );
}
