import NetInfo from '@react-native-community/netinfo';

import type {NetworkMonitor} from '@sotto/lib/services/network';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server on iOS, which would expose the user's IP address.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe: listener =>
      // `isConnected` is null while the state is unknown, and requests should then be attempted.
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected ?? true),
      ),
  };
}
