import type { FieldKind, TemplateField } from '@crewdocket/domain/schemas/template';
import { PixelRatio, StyleSheet, type ViewStyle } from 'react-native';

const SHORT_KINDS: readonly FieldKind[] = ['number', 'bool'];
const MIN_SHORT_FIELD_WIDTH = 150;
/** A longer label would wrap in `MIN_SHORT_FIELD_WIDTH` and misalign the inputs of its row. */
const MAX_SHORT_LABEL_LENGTH = 17;

export const answerLayout = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 16 },
  fullRow: { width: '100%' },
});

/** The style of a child of `answerLayout.grid`. Consecutive short fields share a row if they fit. */
export function getFieldLayout({ kind, label }: TemplateField): ViewStyle {
  const isShort = SHORT_KINDS.includes(kind) && label.length <= MAX_SHORT_LABEL_LENGTH;
  return isShort
    ? { flexGrow: 1, flexShrink: 1, flexBasis: MIN_SHORT_FIELD_WIDTH * PixelRatio.getFontScale() }
    : answerLayout.fullRow;
}
