import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `callback`. Unlike an effect event, it can be a prop of a memoized component. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => void) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current(...args), []);
}
