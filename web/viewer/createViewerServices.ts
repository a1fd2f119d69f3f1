import {createApiClient} from '@sotto/lib/api/client';
import {createSocketLiveUpdates} from '@sotto/lib/api/liveUpdates';
import type {Services} from '@sotto/lib/services/services';

import {browserClipboard} from '../services/clipboard';
import {createBrowserFileStore} from '../services/fileStore';
import {browserFontLoader} from '../services/fontLoader';
import {browserGallery} from '../services/gallery';
import {browserNetworkMonitor} from '../services/networkMonitor';
import {createTokenStore, openBrowserStore} from '../services/storage';

/** The computer may be shared, so only the studio's preferences outlive the browser tab. */
export function createViewerServices(): Services {
  const baseUrl = window.location.origin;
  const tokenStore = createTokenStore(
    openBrowserStore('sessionStorage', 'session'),
  );

  return {
    api: createApiClient({baseUrl, tokenStore}),
    liveUpdates: createSocketLiveUpdates({baseUrl, tokenStore}),
    networkMonitor: browserNetworkMonitor,
    tokenStore,
    deviceStore: openBrowserStore('localStorage', 'device'),
    accountStore: openBrowserStore('sessionStorage', 'account'),
    clipboard: browserClipboard,
    gallery: browserGallery,
    fileStore: createBrowserFileStore(),
    shareSheet: null,
    fontLoader: browserFontLoader,
  };
}
