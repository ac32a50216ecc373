import type { Answer } from '@crewdocket/domain/rules/answers';
import type { FieldKind, TemplateField } from '@crewdocket/domain/schemas/templateField';
import { PixelRatio, StyleSheet, type ViewStyle } from 'react-native';

const SHORT_KINDS: readonly FieldKind[] = ['number', 'bool'];
const MIN_SHORT_FIELD_WIDTH = 150;
/** A longer label would wrap in `MIN_SHORT_FIELD_WIDTH` and misalign the inputs of its row. */
const MAX_SHORT_LABEL_LENGTH = 17;

const MIN_READING_WIDTH = 125;
const MAX_READING_LENGTH = 30;

export const answerLayout = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 16 },
  readings: { rowGap: 12 },
  fullRow: { width: '100%' },
});

function getSharedRowLayout(minWidth: number): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * PixelRatio.getFontScale() };
}

/** `getFieldLayout` for a read-only answer. */
export function getReadingLayout({ kind, value }: Answer): ViewStyle {
  const isShort =
    kind !== 'longtext' && typeof value !== 'object' && String(value).length <= MAX_READING_LENGTH;
  return isShort ? getSharedRowLayout(MIN_READING_WIDTH) : answerLayout.fullRow;
}

/** The style of a child of `answerLayout.grid`. Consecutive short fields share a row if they fit. */
export function getFieldLayout({ kind, label }: TemplateField): ViewStyle {
  const isShort = SHORT_KINDS.includes(kind) && label.length <= MAX_SHORT_LABEL_LENGTH;
  return isShort ? getSharedRowLayout(MIN_SHORT_FIELD_WIDTH) : answerLayout.fullRow;
}
