import {createBrowserStore, createTokenStore} from '../../web/services/storage';
import {FakeDevice} from '../fakes/FakeDevice';

const SWITCHES_KEY = 'switches';

declare global {
  interface Window {
    /** Shared by the panel, the app's frame and Playwright. */
    fakeDevice?: FakeDevice;
  }
}

function createPersistentDevice(): FakeDevice {
  const store = createBrowserStore(localStorage, 'preview');
  const persistentDevice = new FakeDevice(
    JSON.parse(store.getItem(SWITCHES_KEY) ?? '{}'),
  );
  persistentDevice.subscribe(() =>
    store.setItem(SWITCHES_KEY, JSON.stringify(persistentDevice.switches)),
  );
  return persistentDevice;
}

// A top-level window is its own parent.
window.parent.fakeDevice ??= createPersistentDevice();

export const device = window.parent.fakeDevice;

export const tokenStore = createTokenStore(
  createBrowserStore(localStorage, 'session'),
);
export const deviceStore = createBrowserStore(localStorage, 'device');
export const accountStore = createBrowserStore(localStorage, 'account');
