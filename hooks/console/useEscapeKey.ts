import { useEffect, useEffectEvent } from 'react';

/** Calls `onEscape` unless a dialog is open or another handler prevented the key's default. */
export function useEscapeKey(onEscape: () => void): void {
  const handleEscape = useEffectEvent(onEscape);

  useEffect(() => {
    let keyDownEvent: KeyboardEvent | undefined;

    function handleKeyDown(event: KeyboardEvent): void {
      const isDialogOpen = document.querySelector('[aria-modal="true"]') !== null;
      keyDownEvent = event.key === 'Escape' && !isDialogOpen ? event : undefined;
    }

    // Dialogs close on key-up, so one opened on key-down would close with the same key press.
    function handleKeyUp(): void {
      if (keyDownEvent?.defaultPrevented === false) {
        handleEscape();
      }
      keyDownEvent = undefined;
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('keydown', handleKeyDown, options);
    window.addEventListener('keyup', handleKeyUp, options);
    return () => controller.abort();
  }, []);
}
