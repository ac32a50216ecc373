import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRefresh } from '@/hooks/phone/sync';

/** How far beyond the visible area rows are rendered: about two cards. */
const DRAW_DISTANCE = 250;
/** This many rows overflow any screen. */
const LONG_LIST_ROW_COUNT = 30;

interface SyncedListProps<Row> extends Omit<FlashListProps<Row>, 'renderItem'> {
  renderRow: (row: Row) => ReactElement;
  /** The row at which the list opens. */
  initialIndex?: number;
}

/** FlashList's own `initialScrollIndex` leaves the rows above blank in a list too short to scroll. */
function scrollToRow<Row>(list: FlashListRef<Row> | null, index: number): void {
  if (list === null || index <= 0) {
    return;
  }
  const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  if (contentHeight > list.getWindowSize().height) {
    void list.scrollToIndex({ index, animated: false });
  }
}

/** A full-screen list of stored data. Its button is the accessible form of pull-to-refresh. */
export function SyncedList<Row>({
  renderRow,
  initialIndex = 0,
  ...listProps
}: SyncedListProps<Row>) {
  const { formatMessage } = useFormatter();
  const listRef = useRef<FlashListRef<Row>>(null);
  const { refresh, isRefreshing } = useRefresh();
  const startProps =
    (listProps.data?.length ?? 0) >= LONG_LIST_ROW_COUNT && initialIndex > 0
      ? { initialScrollIndex: initialIndex }
      : { onLoad: () => scrollToRow(listRef.current, initialIndex) };

  return (
    <FlashList
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ref={listRef}
      {...startProps}
      drawDistance={DRAW_DISTANCE}
      // By default a row inserted at the top stays above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <Button
          small
          label={formatMessage('common.refresh')}
          icon="refresh-cw"
          variant="plain"
          loading={isRefreshing}
          onPress={refresh}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: 16, paddingTop: 4 },
  row: { paddingHorizontal: 16, paddingTop: 8 },
  footer: { alignItems: 'center', padding: 12 },
});
