import { StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

/** A row of a flush Card that opens something. */
export function CardRow(props: Omit<TouchableProps, 'style'>) {
  return <Touchable style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
