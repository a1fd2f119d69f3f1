import type {Page} from '@playwright/test';

/** Resolves to localStorage and sessionStorage as one JSON object. */
export function readWebStorage(page: Page): Promise<string> {
  return page.evaluate(() =>
    JSON.stringify({...localStorage, ...sessionStorage}),
  );
}

export async function removeLocalStorage(page: Page): Promise<void> {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {value: null}),
  );
}
