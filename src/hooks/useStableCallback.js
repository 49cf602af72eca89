import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a handler that calls the latest `callback`, and keeps its identity for memoized rows. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
