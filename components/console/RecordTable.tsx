import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { Touchable } from '@/components/ui/Touchable';

export interface TableColumn<Item> {
  title: string;
  /** Replaces the visible title, for example with a select-all checkbox. */
  header?: ReactNode;
  /** A fixed width. Columns without one share the remaining space by `flex`. */
  width?: number;
  flex?: number;
  align?: 'start' | 'end';
  /** Hides the column while the table is narrower than this. */
  minTableWidth?: number;
  /** Below `minTableWidth`, gives the cell a line of its own instead of hiding it. */
  wraps?: boolean;
  /** Set when the cell contains controls, which then receive clicks in place of the row. */
  interactive?: boolean;
  renderCell: (item: Item) => ReactNode;
}

interface RecordTableProps<Item> {
  /** The accessible name. */
  label: string;
  columns: TableColumn<Item>[];
  items: readonly Item[];
  selectedId?: string;
  /** Makes each row a button. */
  rowAction?: { getLabel: (item: Item) => string; onPress: (item: Item) => void };
}

function getColumnStyle<Item>({ width, flex = 1, align }: TableColumn<Item>): ViewStyle {
  const size = width === undefined ? { flex } : { width };
  return { ...size, justifyContent: align === 'end' ? 'flex-end' : 'flex-start' };
}

export function RecordTable<Item extends { id: string }>({
  label,
  columns,
  items,
  selectedId,
  rowAction,
}: RecordTableProps<Item>) {
  const styles = useStyles();
  const [tableWidth, setTableWidth] = useState(() => window.innerWidth);
  const fitsTable = ({ minTableWidth = 0 }: TableColumn<Item>) => tableWidth >= minTableWidth;
  const visibleColumns = columns.filter((column) => fitsTable(column) || column.wraps);
  const wrapStyle = !visibleColumns.every(fitsTable) && styles.wrappedRow;

  function renderRow(item: Item) {
    const isSelected = item.id === selectedId;
    return (
      <View
        key={item.id}
        role="row"
        style={[styles.row, styles.bodyRow, wrapStyle, isSelected && styles.selectedRow]}
      >
        {visibleColumns.map((column, index) => (
          <View
            key={column.title}
            role="cell"
            style={[styles.cell, getColumnStyle(column), !fitsTable(column) && styles.wrappedCell]}
          >
            {rowAction && index === 0 && (
              <Touchable
                aria-label={rowAction.getLabel(item)}
                style={styles.rowButton}
                hoverStyle={!isSelected && styles.hoveredRow}
                onPress={() => rowAction.onPress(item)}
              />
            )}
            <View style={[styles.cellContent, rowAction && !column.interactive && styles.passive]}>
              {column.renderCell(item)}
            </View>
          </View>
        ))}
      </View>
    );
  }

  return (
    <Card
      flush
      role="table"
      aria-label={label}
      onLayout={(event) => setTableWidth(event.nativeEvent.layout.width)}
    >
      <View role="row" style={styles.row}>
        {visibleColumns.map((column) => (
          <View
            key={column.title}
            role="columnheader"
            style={[styles.cell, getColumnStyle(column), !fitsTable(column) && styles.invisible]}
          >
            {column.header}
            <AppText
              variant="overline"
              color="muted"
              style={column.header !== undefined && styles.invisible}
            >
              {column.title}
            </AppText>
          </View>
        ))}
      </View>
      {items.map(renderRow)}
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 40,
    paddingHorizontal: 16,
  },
  bodyRow: { minHeight: 60, paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border },
  wrappedRow: { flexWrap: 'wrap', alignContent: 'center', rowGap: 6 },
  wrappedCell: { width: '100%' },
  selectedRow: { backgroundColor: tones.info.tint },
  hoveredRow: { backgroundColor: colors.field },
  // The cell is static so that the row button, a child of the first cell, covers the whole row.
  cell: {
    position: 'static',
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  rowButton: { position: 'absolute', inset: 0, outlineOffset: -2 },
  cellContent: { flexShrink: 1 },
  passive: { pointerEvents: 'none' },
  invisible: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
}));
