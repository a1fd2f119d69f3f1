import type {Page} from '@playwright/test';

import {openTab} from '../support/navigation';
import {getCodeField} from '../support/pairPage';
import {expect, test} from './fixtures';

/** Sums the bytes that `page` has transferred for the URLs that match `urlPattern`. */
async function countBytes(page: Page, urlPattern: RegExp): Promise<number> {
  const transfers = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => entry.toJSON()),
  );
  return transfers
    .filter(({name}) => urlPattern.test(name))
    .reduce((sum, {transferSize}) => sum + transferSize, 0);
}

test('the first load transfers at most 800 kB', async ({page}) => {
  await page.goto('/pair');
  await getCodeField(page).waitFor();

  expect(await countBytes(page, /\/static\//)).toBeLessThanOrEqual(800_000);
});

test('the inbox and the grid of designs transfer at most 500 kB of fonts', async ({
  viewer,
}) => {
  await openTab(viewer, 'Studio');
  await expect(viewer.getByText('Aa', {exact: true})).toHaveCount(32);

  expect(await countBytes(viewer, /\.(ttf|woff2)$/)).toBeLessThanOrEqual(
    500_000,
  );
});
