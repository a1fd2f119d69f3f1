import {expect, type Locator, type Page} from '@playwright/test';

import {getButton, getField, getMessageRow} from './locators';

const LONG_PRESS_MS = 700;

export const SEARCH_URL = /\/messages\?.*query=/;

export async function longPressMessageRow(
  app: Page,
  text: string,
): Promise<void> {
  await getMessageRow(app, text).click({delay: LONG_PRESS_MS});
}

export async function selectTwoMessages(
  app: Page,
  firstText: string,
  secondText: string,
): Promise<void> {
  await longPressMessageRow(app, firstText);
  await getButton(app, 'Select').click();
  await app.getByRole('checkbox', {name: secondText}).click();
}

export async function searchMessages(page: Page, query: string): Promise<void> {
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(query);
}

/** Scrolls the list under the pointer, which renders only the rows near its viewport. */
export async function scrollUntilVisible(target: Locator): Promise<void> {
  await expect(async () => {
    await target.page().mouse.wheel(0, 2000);
    expect(await target.isVisible()).toBe(true);
  }).toPass();
}

export async function sendReply(app: Page, text: string): Promise<void> {
  await getField(app, 'Your reply').fill(text);
  await getButton(app, 'Send').click();
}
