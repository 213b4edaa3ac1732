import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';

import type { Runtime } from '../runtime';
import type { Services } from '../services';
import type { StoreStates } from '../stores';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

/** Subscribes to part of a store. selector must not build a new object; derive that with useMemo. */
export function useAppStore<Name extends keyof StoreStates, Selection>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selection,
): Selection {
  const store: StoreApi<StoreStates[Name]> = useRuntime().stores[name];
  return useStore(store, selector);
}
