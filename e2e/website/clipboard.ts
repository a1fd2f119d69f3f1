import type {Page} from '@playwright/test';

/** Applies from the next navigation. */
export async function removeClipboard(page: Page): Promise<void> {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'clipboard', {value: undefined}),
  );
}
