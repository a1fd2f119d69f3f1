import {getAdapter} from 'axios';

import {createSocketLiveUpdates} from '@sotto/lib/api/liveUpdates';
import type {PhoneServices} from '@sotto/lib/services/services';

import {browserClipboard} from '../../web/services/clipboard';
import {createBrowserFileStore} from '../../web/services/fileStore';
import {browserFontLoader} from '../../web/services/fontLoader';
import {browserGallery} from '../../web/services/gallery';
import {createFakeAdServices} from '../fakes/ads';
import {createFakeServices} from '../fakes/createFakeServices';
import {BrowserVideoPlayer} from './BrowserVideoPlayer';
import {accountStore, device, deviceStore, tokenStore} from './device';
import {showShareDialog} from './system/showShareDialog';

/** The fakes, connected to the development server and given a visible effect in the browser. */
export function createPreviewServices(): PhoneServices {
  const baseUrl = window.location.origin;
  const fakes = createFakeServices(device, {
    baseUrl,
    tokenStore,
    adapter: getAdapter('xhr'),
    liveUpdates: createSocketLiveUpdates({baseUrl, tokenStore}),
  });

  return {
    ...fakes,
    ...createFakeAdServices(device, {api: fakes.api, deviceStore}),
    VideoPlayer: BrowserVideoPlayer,
    deviceStore,
    accountStore,
    fileStore: createBrowserFileStore(),
    fontLoader: browserFontLoader,
    clipboard: {
      async copyText(text) {
        await fakes.clipboard.copyText(text);
        await browserClipboard.copyText(text);
      },
    },
    gallery: {
      async saveImage(uri) {
        const result = await fakes.gallery.saveImage(uri);
        return result === 'saved' ? browserGallery.saveImage(uri) : result;
      },
    },
    shareSheet: {
      async shareLink(url) {
        await fakes.shareSheet.shareLink(url);
        await showShareDialog({uri: url, mimeType: null});
      },
      async shareFile(file) {
        await fakes.shareSheet.shareFile(file);
        await showShareDialog(file);
      },
    },
  };
}
