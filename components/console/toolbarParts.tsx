// The parts of a page's toolbar, which is a wrapping row.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';

import classes from './toolbar.module.css';

/** Buttons that wrap together, and share a whole row in a narrow window. */
export function ButtonGroup({ children }: { children: ReactNode }) {
  return (
    <div className={classes.buttons} data-breakpoint={useBreakpoint()}>
      {children}
    </div>
  );
}

/** In a narrow window, these controls take one row that scrolls sideways instead of wrapping. */
export function ScrollingGroup({ children }: { children: ReactNode }) {
  if (useBreakpoint() !== 'narrow') {
    return children;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// The row reaches the window's edges, and leaves room for focus rings.
const styles = StyleSheet.create({
  scroller: { flexBasis: '100%', marginHorizontal: -16, marginVertical: -4 },
  content: { flexGrow: 1, gap: 8, paddingHorizontal: 16, paddingVertical: 4 },
});
