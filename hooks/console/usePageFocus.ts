import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** Moves the keyboard focus from the menu to a page that opens, unless a field or panel took it. */
export function usePageFocus() {
  const pageRef = useRef<View>(null);

  useEffect(() => {
    if (!document.activeElement?.closest('[role="main"], [aria-modal="true"]')) {
      pageRef.current?.focus();
    }
  }, []);

  return pageRef;
}
