import {type AxiosAdapter, AxiosError} from 'axios';

import type {
  LiveUpdates,
  NetworkMonitor,
  Unsubscribe,
} from '@sotto/lib/services/network';

import type {FakeDevice} from './FakeDevice';

export function createFakeNetworkMonitor(device: FakeDevice): NetworkMonitor {
  return {
    subscribe(listener) {
      let reportedState = device.switches.network;
      listener(reportedState === 'online');

      return device.subscribe(() => {
        if (device.switches.network !== reportedState) {
          reportedState = device.switches.network;
          listener(reportedState === 'online');
        }
      });
    },
  };
}

/** Fails every request while the `network` switch is "offline". */
export function createSwitchableAdapter(
  device: FakeDevice,
  adapter: AxiosAdapter,
): AxiosAdapter {
  return async config => {
    if (device.switches.network === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return adapter(config);
  };
}

/** Suspends every subscription, and so closes the socket, while the `network` switch is "offline". */
export function createSwitchableLiveUpdates(
  device: FakeDevice,
  liveUpdates: LiveUpdates,
): LiveUpdates {
  const networkMonitor = createFakeNetworkMonitor(device);

  return {
    subscribe(eventName, listener) {
      let unsubscribeFromEvent: Unsubscribe | null = null;
      const unsubscribeFromNetwork = networkMonitor.subscribe(isConnected => {
        unsubscribeFromEvent?.();
        unsubscribeFromEvent = isConnected
          ? liveUpdates.subscribe(eventName, listener)
          : null;
      });

      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromEvent?.();
      };
    },
  };
}
