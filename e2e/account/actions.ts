import type {Page} from '@playwright/test';

export async function openTab(app: Page, name: string): Promise<void> {
  await app.getByRole('tab', {name}).click();
}

export async function openSetting(app: Page, name: string): Promise<void> {
  await openTab(app, 'Settings');
  await app.getByRole('button', {name}).click();
}
