import {ApiError} from '@sotto/lib/api/ApiError';
import type {Unsubscribe} from '@sotto/lib/services/network';
import type {Services} from '@sotto/lib/services/services';

const PROBE_INTERVAL_MS = 3000;

type ConnectivityServices = Pick<
  Services,
  'api' | 'networkMonitor' | 'tokenStore'
>;

async function probeServer({
  api,
  tokenStore,
}: ConnectivityServices): Promise<boolean> {
  try {
    // The counts come from the database, so they also fail while only that is down.
    await api.get(
      tokenStore.getToken() === null ? '/server-info' : '/messages/counts',
    );
    return true;
  } catch (error) {
    return error instanceof ApiError && !error.isServerUnavailable;
  }
}

/** Reports offline with no network, and from a 5xx or an unanswered request until the server responds again. */
export function monitorConnectivity(
  services: ConnectivityServices,
  setOnline: (isOnline: boolean) => void,
): Unsubscribe {
  let isConnected = true;
  let isServerAvailable = true;

  async function updateStatus(): Promise<void> {
    if (isConnected && !isServerAvailable && (await probeServer(services))) {
      isServerAvailable = true;
    }
    setOnline(isConnected && isServerAvailable);
  }

  const probeTimer = setInterval(updateStatus, PROBE_INTERVAL_MS);
  const unsubscribeFromNetwork = services.networkMonitor.subscribe(
    isNowConnected => {
      isConnected = isNowConnected;
      updateStatus();
    },
  );
  const unsubscribeFromErrors = services.api.subscribeToErrors(error => {
    if (error.isServerUnavailable) {
      isServerAvailable = false;
      setOnline(false);
    }
  });

  return () => {
    clearInterval(probeTimer);
    unsubscribeFromNetwork();
    unsubscribeFromErrors();
  };
}
