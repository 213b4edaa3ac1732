import { createListeners } from './listeners';
import type { ConnectivityService } from '../../mobile/lib/services';

export interface FakeConnectivity extends ConnectivityService {
  setConnected: (isConnected: boolean) => void;
}

export function createFakeConnectivity(isConnected = true): FakeConnectivity {
  const listeners = createListeners<boolean>();
  let currentState = isConnected;
  return {
    subscribe: (listener) => {
      listener(currentState);
      return listeners.subscribe(listener);
    },
    setConnected: (nextState) => {
      currentState = nextState;
      listeners.emit(nextState);
    },
  };
}
