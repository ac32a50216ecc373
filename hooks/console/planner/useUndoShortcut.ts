import { useEffect } from 'react';

let undoAction: (() => void) | undefined;

export function setUndoAction(action: typeof undoAction): void {
  undoAction = action;
}

/** Ctrl+Z or Command+Z runs the last undo action set on this page, unless a field has the focus. */
export function useUndoShortcut(): void {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const isShortcut = event.key === 'z' && (event.ctrlKey || event.metaKey) && !event.shiftKey;
      const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
      if (isShortcut && !isTyping) {
        event.preventDefault();
        undoAction?.();
      }
    }
    setUndoAction(undefined);
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, []);
}
