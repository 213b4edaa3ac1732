import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../services';

export function createPhoneConnectivity(): ConnectivityService {
  // The reachability check polls a Google address and can report a working connection as down.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown; a request is then worth attempting.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
}
