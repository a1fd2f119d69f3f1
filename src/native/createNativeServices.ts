import {Platform} from 'react-native';

import {createBackendAdSlot} from '@sotto/lib/api/adSlot';
import {createApiClient} from '@sotto/lib/api/client';
import {createSocketLiveUpdates} from '@sotto/lib/api/liveUpdates';
import {
  handleBackgroundFetch,
  subscribeInBackground,
} from '@sotto/lib/notifications/background';
import {createBackendPushGateway} from '@sotto/lib/notifications/pushGateway';
import type {PhoneServices} from '@sotto/lib/services/services';

import {createPlayBilling} from './billing';
import {clipboard} from './clipboard';
import {createCrashReporter} from './crashReporter';
import {fileStore} from './fileStore';
import {gallery} from './gallery';
import {createNetworkMonitor} from './networkMonitor';
import {createBackgroundFetch} from './notifications/backgroundFetch';
import {createForegroundService} from './notifications/foregroundService';
import {createNotifier} from './notifications/notifier';
import {trackPresses} from './notifications/presses';
import {shareSheet} from './shareSheet';
import {splashScreen} from './splashScreen';
import {openStores} from './storage/openStores';
import {VideoPlayer} from './VideoPlayer';

export async function createNativeServices(
  baseUrl: string,
): Promise<PhoneServices> {
  // Both install global handlers, which must exist before the first `await` yields.
  const crashReporter = createCrashReporter();
  const subscribeToPresses = await trackPresses();

  const {tokenStore, deviceStore, accountStore} = await openStores();
  const api = createApiClient({baseUrl, tokenStore});
  const isAndroid = Platform.OS === 'android';

  const services: PhoneServices = {
    api,
    liveUpdates: createSocketLiveUpdates({baseUrl, tokenStore}),
    networkMonitor: createNetworkMonitor(),
    tokenStore,
    deviceStore,
    accountStore,
    clipboard,
    gallery,
    fileStore,
    shareSheet,
    fontLoader: null,
    splashScreen,
    crashReporter,
    notifier: createNotifier(deviceStore, subscribeToPresses),
    pushGateway: createBackendPushGateway(api),
    backgroundFetch: createBackgroundFetch(() =>
      handleBackgroundFetch(services),
    ),
    foregroundService: isAndroid
      ? createForegroundService(() => subscribeInBackground(services))
      : null,
    adSlot: isAndroid ? createBackendAdSlot(api) : null,
    billing: isAndroid ? createPlayBilling() : null,
    VideoPlayer,
  };
  return services;
}
