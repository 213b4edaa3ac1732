import { useEffect, useReducer, useState } from 'react';

import { ensureEditorClaim, subscribeToEditorData, type EditorData } from '../../lib/api/editor';
import { subscribeToForeground } from '../../lib/device/appState';
import { useIsOffline } from '../../lib/hooks/useDevice';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { useServices } from '../../lib/hooks/useRuntime';
import { logError } from '../../lib/logging';
import type { Unsubscribe } from '../../lib/services';

export interface EditorQuery {
  /** Null until the first result. It keeps its last value offline and after a failure. */
  data: EditorData | null;
  failure: 'offline' | 'error' | null;
  isRefreshing: boolean;
  refresh: () => void;
}

/** Firestore shares identical queries, so a form opened over the console reads nothing again. */
export function useEditorData(): EditorQuery {
  const { firebase } = useServices();
  const isOffline = useIsOffline();
  const { isRefreshing, refresh: refreshConnection } = useRefresh();
  const [data, setData] = useState<EditorData | null>(null);
  const [failure, setFailure] = useState<'error' | null>(null);
  const [attemptCount, resubscribe] = useReducer((count: number) => count + 1, 0);

  useEffect(() => subscribeToForeground(resubscribe), []);

  useEffect(() => {
    if (isOffline) {
      return;
    }
    let isCurrent = true;
    let unsubscribe: Unsubscribe | undefined;

    function handleError(error: unknown): void {
      if (isCurrent) {
        logError('The editor data subscription failed', error);
        setFailure('error');
      }
    }

    ensureEditorClaim(firebase).then(() => {
      if (isCurrent) {
        unsubscribe = subscribeToEditorData(firebase, { onValue: setData, onError: handleError });
      }
    }, handleError);

    return () => {
      isCurrent = false;
      unsubscribe?.();
      setFailure(null);
    };
  }, [firebase, isOffline, attemptCount]);

  function refresh(): void {
    refreshConnection();
    resubscribe();
  }

  return { data, failure: isOffline ? 'offline' : failure, isRefreshing, refresh };
}
