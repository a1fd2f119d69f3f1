import type {Page} from '@playwright/test';

import {test as baseTest} from '../support/fixtures';
import {getNewestMessageId} from '../support/ownerApi';
import {pairBrowser} from '../support/pairPage';

export {expect} from '@playwright/test';

export const DESKTOP_VIEWPORT = {width: 1280, height: 800};
export const PHONE_VIEWPORT = {width: 390, height: 844};

interface ViewerFixtures {
  /** The id of the only message in `owner`'s inbox, "Fav movie?". */
  messageId: string;
  /** `page`, paired with `owner` and showing that message's row. */
  viewer: Page;
}

export const test = baseTest.extend<ViewerFixtures>({
  async page({page}, provide) {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await provide(page);
  },

  async messageId({server, owner}, provide) {
    await server.sendMessage(owner.handle, 'Fav movie?');
    await provide(await getNewestMessageId(owner));
  },

  async viewer({page, owner, messageId: _messageId}, provide) {
    await pairBrowser(page, owner);
    await page.getByText('Fav movie?').waitFor();
    await provide(page);
  },
});
