import type {Locator, Page} from '@playwright/test';

export function getButton(
  parent: Page | Locator,
  name: string | RegExp,
): Locator {
  return parent.getByRole('button', {name, exact: true});
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name});
}

export function getMessageRow(page: Page, text: string): Locator {
  return page.getByRole('button', {name: `${text}, `});
}

export function getUnreadRows(page: Page): Locator {
  return getButton(page, /^Unread, /);
}
