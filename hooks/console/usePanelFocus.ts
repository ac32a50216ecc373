import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

const openersByPanel = new WeakMap<object, HTMLElement | null>();

/** A panel that replaces another, as a form replaces a record's details, inherits its opener. */
function findOpener(): HTMLElement | null {
  const focusedElement = document.activeElement as HTMLElement | null;
  const currentPanel = focusedElement?.closest('[role="region"]');
  return (currentPanel && openersByPanel.get(currentPanel)) ?? focusedElement;
}

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return activeElement === body || activeElement?.checkVisibility() !== true;
}

/** Moves the keyboard focus into a panel when it opens, and back to its opener when it closes. */
export function usePanelFocus() {
  const panelRef = useRef<View>(null);
  const [opener] = useState(findOpener);

  useEffect(() => {
    const panel = panelRef.current;
    if (panel === null) {
      return;
    }
    openersByPanel.set(panel, opener);
    // A field with autoFocus has already taken the focus by now.
    if (document.activeElement === opener || isFocusLost()) {
      panel.focus();
    }
    return () => {
      if (isFocusLost()) {
        opener?.focus();
      }
    };
  }, [opener]);

  return panelRef;
}
