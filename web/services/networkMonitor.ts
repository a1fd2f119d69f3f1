import type {NetworkMonitor} from '@sotto/lib/services/network';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    function reportState(): void {
      listener(navigator.onLine);
    }

    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
