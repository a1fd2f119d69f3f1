import type {Locator, Page} from '@playwright/test';

import type {Owner} from './DevelopmentServer';
import {getButton, getField} from './locators';

export const SEND_REFUSAL = "This message can't be sent.";

export function getMessageField(page: Page): Locator {
  return getField(page, 'Your message');
}

export async function submitMessage(page: Page, text: string): Promise<void> {
  await getMessageField(page).fill(text);
  await getButton(page, 'Send').click();
}

/** Sends `text` from `owner`'s link, and waits for the reply page. */
export async function sendMessageInBrowser(
  page: Page,
  owner: Owner,
  text: string,
): Promise<void> {
  await page.goto(owner.link);
  await submitMessage(page, text);
  await page.waitForURL('**/reply/*');
}
