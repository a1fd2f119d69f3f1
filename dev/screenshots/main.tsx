import {createRoot} from 'react-dom/client';

import {App} from '../../App';
import {createBrowserFileStore} from '../../web/services/fileStore';
import {
  browserFontLoader,
  loadInterfaceFonts,
} from '../../web/services/fontLoader';
import {createFakeServices} from '../fakes/createFakeServices';
import {BrowserVideoPlayer} from '../preview/BrowserVideoPlayer';
import {loadScenario, type Scenario} from '../scenario';
import {InMemoryServer} from '../server/InMemoryServer';
import type {Owner} from '../server/models';

declare global {
  interface Window {
    /** Set by Playwright before the page loads. */
    scenario: Scenario;
    /** Read by Playwright. */
    inMemoryBackend: {server: InMemoryServer; owner: Owner};
  }
}

const server = new InMemoryServer(window.location.origin);
const {owner, device, backend} = loadScenario(server, window.scenario);
const services = {
  ...createFakeServices(device, backend),
  fileStore: createBrowserFileStore(),
  fontLoader: browserFontLoader,
  VideoPlayer: BrowserVideoPlayer,
};

window.fakeDevice = device;
window.inMemoryBackend = {server, owner};

await loadInterfaceFonts();
createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
