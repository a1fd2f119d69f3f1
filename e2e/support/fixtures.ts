import {mergeTests, type Page} from '@playwright/test';

import type {Switches} from '../../dev/fakes/switches';
import {testWithConsoleGuard} from './consoleGuard';
import {DevelopmentServer, type Owner} from './DevelopmentServer';
import {PreviewDevice} from './PreviewDevice';
import {testWithProcesses} from './processes';

export {expect} from '@playwright/test';

interface Fixtures {
  /** The values of the fakes' switches at launch. */
  switches: Partial<Switches>;
  server: DevelopmentServer;
  /** A new account with a handle and an empty inbox. */
  owner: Owner;
  /** Opens a new installation of the app, which is signed in if `owner` is given. */
  openApp: (owner?: Owner) => Promise<Page>;
  /** The app, signed in as `owner`. */
  app: Page;
  /** The fakes behind `app`. */
  device: PreviewDevice;
  /** A sender's browser, at `owner`'s link. */
  sender: Page;
}

export const test = mergeTests(
  testWithProcesses,
  testWithConsoleGuard,
).extend<Fixtures>({
  switches: [{}, {option: true}],

  server: [
    async ({serverUrl}, provide) => {
      const server = new DevelopmentServer(serverUrl);
      await server.resetClockAndThrottles();
      await provide(server);
    },
    {auto: true},
  ],

  async owner({server}, provide) {
    await provide(await server.createOwner());
  },

  async openApp({openBrowser, previewUrl, switches}, provide) {
    await provide(async owner => {
      const storageEntries = [
        {name: 'sotto.preview.switches', value: JSON.stringify(switches)},
        ...(owner ? [{name: 'sotto.session.token', value: owner.token}] : []),
      ];
      const page = await openBrowser({
        baseURL: previewUrl,
        storageState: {
          cookies: [],
          origins: [{origin: previewUrl, localStorage: storageEntries}],
        },
      });
      await page.goto('/');
      return page;
    });
  },

  async app({openApp, owner}, provide) {
    await provide(await openApp(owner));
  },

  async device({app}, provide) {
    await provide(new PreviewDevice(app));
  },

  async sender({openBrowser, owner}, provide) {
    const page = await openBrowser();
    await page.goto(owner.link);
    await provide(page);
  },
});
