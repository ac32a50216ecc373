import { sumBy } from 'es-toolkit/math/sumBy';
import type { CSSProperties } from 'react';

import { FONT_STYLES } from '@/constants/fonts';
import { BRAND, type Theme } from '@/constants/theme';
import type { BoardColumn, BoardExtent } from '@/lib/console/planner/boardLayout';

const PERSON_COLUMN_WIDTH = 116;
const CARD_GAP = 7;

type StyleWithVariables = CSSProperties & Record<`--${string}`, string>;

export function containsInstant({ from, to }: BoardColumn, instant: string): boolean {
  return from <= instant && instant < to;
}

/** How far `now` is through its column, from 0 to 1. */
function getElapsedFraction(columns: BoardColumn[], now: Date): number {
  const column = columns.find((candidate) => containsInstant(candidate, now.toISOString()));
  if (column === undefined) {
    return 0;
  }
  const fromMs = Date.parse(column.from);
  return (now.getTime() - fromMs) / (Date.parse(column.to) - fromMs);
}

/** The values that board.module.css reads. */
export function getBoardStyle(theme: Theme, columns: BoardColumn[], now: Date): StyleWithVariables {
  const { colors, tones, shadows } = theme;
  return {
    ...FONT_STYLES.regular,
    '--person-width': `${PERSON_COLUMN_WIDTH}px`,
    '--columns': columns
      .map(({ minWidth, isNarrow }) => (isNarrow ? `${minWidth}px` : 'minmax(0, 1fr)'))
      .join(' '),
    '--min-width': `${PERSON_COLUMN_WIDTH + sumBy(columns, ({ minWidth }) => minWidth)}px`,
    '--current-offset': `${getElapsedFraction(columns, now) * 100}%`,
    '--accent': BRAND.blue,
    '--border': colors.border,
    '--card': colors.card,
    '--card-fill': `color-mix(in srgb, ${colors.field}, ${colors.border} 35%)`,
    '--danger': tones.danger.text,
    '--field': colors.field,
    '--hatch': `color-mix(in srgb, ${colors.muted} 14%, transparent)`,
    '--info': tones.info.text,
    '--link': colors.link,
    '--muted': colors.muted,
    '--on-selected': BRAND.onBrand,
    '--overlay-shadow': shadows.overlay,
    '--selected': colors.selected,
    '--shadow': shadows.card,
    '--success': tones.success.text,
    '--text': colors.text,
    '--warning': tones.warning.text,
  };
}

/** Positions an element relative to the cell in which `extent` starts. */
export function getExtentStyle({ start, length }: BoardExtent, gap = CARD_GAP): CSSProperties {
  return { left: `${(start % 1) * 100}%`, width: `calc(${length * 100}% - ${gap}px)` };
}
