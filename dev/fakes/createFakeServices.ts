import type {AxiosAdapter} from 'axios';

import {createApiClient} from '@sotto/lib/api/client';
import {createBackendPushGateway} from '@sotto/lib/notifications/pushGateway';
import type {LiveUpdates} from '@sotto/lib/services/network';
import type {PhoneServices} from '@sotto/lib/services/services';
import type {TokenStore} from '@sotto/lib/services/storage';
import {createMemoryStore} from '@sotto/lib/storage/memoryStore';

import {FakePushGateway} from '../FakePushGateway';
import {createFakeAdServices} from './ads';
import type {FakeDevice} from './FakeDevice';
import {createFakeFileStore, createFakeGallery} from './files';
import {
  createFakeNetworkMonitor,
  createSwitchableAdapter,
  createSwitchableLiveUpdates,
} from './network';
import {createFakeBackgroundTask, createFakeNotifier} from './notifications';
import {createFakeVideoPlayer} from './videoPlayer';

/** A connection to Flask or to the in-memory server. */
export interface Backend {
  baseUrl: string;
  adapter: AxiosAdapter;
  liveUpdates: LiveUpdates;
  tokenStore: TokenStore;
}

export function createFakeServices(
  device: FakeDevice,
  {baseUrl, adapter, liveUpdates, tokenStore}: Backend,
): PhoneServices {
  const api = createApiClient({
    baseUrl,
    tokenStore,
    adapter: createSwitchableAdapter(device, adapter),
  });
  const deviceStore = createMemoryStore();
  const isAndroid = device.switches.platform === 'android';

  return {
    api,
    liveUpdates: createSwitchableLiveUpdates(device, liveUpdates),
    networkMonitor: createFakeNetworkMonitor(device),
    tokenStore,
    deviceStore,
    accountStore: createMemoryStore(),
    clipboard: {
      copyText: async text => device.appendRecord('copiedTexts', text),
    },
    gallery: createFakeGallery(device),
    fileStore: createFakeFileStore(device),
    shareSheet: {
      shareLink: async url => device.appendRecord('sharedLinks', url),
      shareFile: async file => device.appendRecord('sharedFiles', file),
    },
    fontLoader: null,
    splashScreen: {
      hide: async () => device.setRecords({isSplashScreenVisible: false}),
    },
    crashReporter: {
      recordError: error => device.appendRecord('reportedErrors', error),
    },
    notifier: createFakeNotifier(device),
    pushGateway: new FakePushGateway(device, createBackendPushGateway(api)),
    backgroundFetch: createFakeBackgroundTask(
      device,
      'isBackgroundFetchRunning',
    ),
    foregroundService: isAndroid
      ? createFakeBackgroundTask(device, 'isForegroundServiceRunning')
      : null,
    ...createFakeAdServices(device, {api, deviceStore}),
    VideoPlayer: createFakeVideoPlayer(device),
  };
}
