import { useRef, useState } from 'react';

import { logError } from '../logging';
import { showErrorToast } from '../toast';

interface AsyncAction<Args extends unknown[]> {
  isRunning: boolean;
  run: (...args: Args) => void;
}

/** Wraps a button's asynchronous work: a second tap is ignored, and a failure becomes a toast. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state update renders.
  const isRunningRef = useRef(false);

  function run(...args: Args): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    action(...args)
      .catch((error: unknown) => {
        logError('A user action failed', error);
        showErrorToast(error);
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { isRunning, run };
}
