import type {Page} from '@playwright/test';

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name}).click();
}

/** `rowName` may omit the value that follows the row's label. */
export async function openSetting(app: Page, rowName: string): Promise<void> {
  await openTab(app, 'Settings');
  await app.getByRole('button', {name: rowName}).click();
}
