import type {Locator, Page} from '@playwright/test';

import type {Owner} from '../support/DevelopmentServer';
import {test as baseTest} from '../support/fixtures';

export {expect} from '@playwright/test';

export const PHONE_VIEWPORT = {width: 390, height: 844};

interface ViewerFixtures {
  /** The id of the only message in `owner`'s inbox, "Fav movie?". */
  messageId: string;
  /** `page`, paired with `owner` and showing that message's row. */
  viewer: Page;
}

export function getCodeField(page: Page): Locator {
  return page.getByRole('textbox', {name: 'Pairing code'});
}

export async function enterPairingCode(
  page: Page,
  code: string,
): Promise<void> {
  await page.goto('/pair');
  await getCodeField(page).fill(code);
}

export async function pairBrowser(page: Page, owner: Owner): Promise<void> {
  const {code} = await owner.api.post('/pair/code');
  await enterPairingCode(page, code);
  await page.getByRole('tab', {name: 'Inbox'}).waitFor();
}

export async function revokeBrowser(owner: Owner): Promise<void> {
  const {items} = await owner.api.get('/pair/sessions');
  await owner.api.delete('/pair/sessions/{id}', {path: {id: items[0].id}});
}

export async function replyFromPhone(
  owner: Owner,
  id: string,
  text: string,
): Promise<void> {
  await owner.api.post('/messages/{id}/reply', {path: {id}, body: {text}});
}

export const test = baseTest.extend<ViewerFixtures>({
  async page({page}, provide) {
    await page.setViewportSize({width: 1280, height: 800});
    await provide(page);
  },

  async messageId({server, owner}, provide) {
    await server.sendMessage(owner.handle, 'Fav movie?');
    const {items} = await owner.api.get('/messages');
    await provide(items[0].id);
  },

  async viewer({page, owner, messageId: _messageId}, provide) {
    await pairBrowser(page, owner);
    await page.getByText('Fav movie?').waitFor();
    await provide(page);
  },
});
