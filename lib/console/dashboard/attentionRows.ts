import { sortBy } from 'es-toolkit/array/sortBy';

import type { Tone } from '@/constants/theme';

/** So that many items of one kind bury no other. */
const ROW_COUNT_PER_KIND = 3;
/** Rows that only inform fill the collapsed list up to this length. */
const PREFERRED_ROW_COUNT = 6;
const URGENT_TONES: Tone[] = ['danger', 'warning'];
const TONES_BY_URGENCY: Tone[] = [...URGENT_TONES, 'info', 'success', 'neutral'];

/** The rows of "Needs attention", most urgent first. The collapsed list omits collapsible ones. */
export function listAttentionRows<Item extends { id: string; tone: Tone }>(
  itemsByKind: Record<string, Item[]>,
) {
  const rows = Object.entries(itemsByKind).flatMap(([kind, items]) =>
    items.map((item, indexInKind) => ({ key: `${kind} ${item.id}`, item, indexInKind })),
  );
  const sortedRows = sortBy(rows, [({ item }) => TONES_BY_URGENCY.indexOf(item.tone)]);
  const fixedRows = sortedRows
    .filter(({ indexInKind }) => indexInKind < ROW_COUNT_PER_KIND)
    .filter(({ item }, index) => index < PREFERRED_ROW_COUNT || URGENT_TONES.includes(item.tone));

  return sortedRows.map((row) => ({ ...row, isCollapsible: !fixedRows.includes(row) }));
}
