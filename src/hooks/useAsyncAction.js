import { useRef, useState } from 'react';

import { showErrorToast } from '../components/ui';

/**
 * Returns `[runAction, isRunning]`. A call is ignored while another runs, so a double tap acts
 * once, and a failure goes to `onError`.
 */
export function useAsyncAction(action, onError = showErrorToast) {
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
