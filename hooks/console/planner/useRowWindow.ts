import { useState, type UIEvent } from 'react';
import { useWindowDimensions } from 'react-native';

/** Rows within this distance of the visible area are rendered too. */
const OVERSCAN = 100;
/** The scroll offset is rounded to this, so that most scroll events cause no render. */
const SCROLL_STEP = 100;

/** Selects the rows of a scrolling list that need to be rendered. */
export function useRowWindow() {
  const { height: maxVisibleHeight } = useWindowDimensions();
  const [scrollTop, setScrollTop] = useState(0);

  return {
    handleScroll: ({ currentTarget }: UIEvent) =>
      setScrollTop(Math.floor(currentTarget.scrollTop / SCROLL_STEP) * SCROLL_STEP),
    isInWindow: ({ top, height }: { top: number; height: number }) =>
      top + height > scrollTop - OVERSCAN && top < scrollTop + maxVisibleHeight + OVERSCAN,
  };
}
