import { StyleSheet } from 'react-native';

/** Buttons that share a row. Each keeps the width of its label and takes part of the rest. */
export const actionStyles = StyleSheet.create({
  secondary: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
  primary: { flexGrow: 4, flexShrink: 1, paddingHorizontal: 12 },
});
