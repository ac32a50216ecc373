import { useEffect, useEffectEvent } from 'react';

/** Calls `onUndo` for Ctrl+Z or Command+Z, unless a text field has the focus. */
export function useUndoShortcut(onUndo: () => void): void {
  const handleUndo = useEffectEvent(onUndo);

  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const isShortcut = event.key === 'z' && (event.ctrlKey || event.metaKey) && !event.shiftKey;
      const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
      if (isShortcut && !isTyping) {
        event.preventDefault();
        handleUndo();
      }
    }

    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, []);
}
