import type {Locator, Page} from '@playwright/test';

import type {Owner} from './DevelopmentServer';
import {getField} from './locators';

export function getCodeField(page: Page): Locator {
  return getField(page, 'Pairing code');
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
