import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {recordRequestUrls} from '../support/requests';
import {sendMessageInBrowser} from '../support/sendPage';

interface Transfer {
  name: string;
  transferSize: number;
  renderBlockingStatus: string;
}

async function listTransfers(page: Page): Promise<Transfer[]> {
  await page.waitForLoadState('networkidle');
  return page.evaluate(() =>
    [
      ...performance.getEntriesByType('navigation'),
      ...performance.getEntriesByType('resource'),
    ].map(entry => entry.toJSON()),
  );
}

test('the send page transfers at most 60 kB, including its font', async ({
  sender,
}) => {
  const transfers = await listTransfers(sender);

  const byteCount = transfers.reduce(
    (sum, {transferSize}) => sum + transferSize,
    0,
  );
  expect(transfers.filter(({name}) => name.endsWith('.woff2'))).toHaveLength(1);
  expect(byteCount).toBeLessThanOrEqual(60_000);
});

test('the send page makes at most 6 requests', async ({sender}) => {
  const transfers = await listTransfers(sender);

  expect(transfers.length).toBeLessThanOrEqual(6);
});

test('the send page requests only its own origin', async ({sender, server}) => {
  const transfers = await listTransfers(sender);

  const origins = new Set(transfers.map(({name}) => new URL(name).origin));
  expect([...origins]).toEqual([server.url]);
});

test('no request blocks the first paint of the send page', async ({sender}) => {
  const transfers = await listTransfers(sender);

  const statuses = new Set(
    transfers.map(transfer => transfer.renderBlockingStatus),
  );
  expect([...statuses]).toEqual(['non-blocking']);
});

test('the sender pages request no ad', async ({owner, page}) => {
  const requestUrls = recordRequestUrls(page);

  await page.goto('/');
  await sendMessageInBrowser(page, owner, 'Fav movie?');
  await page.getByText('No reply yet').waitFor();

  expect(requestUrls).toContain(owner.link);
  expect(requestUrls).not.toContainEqual(expect.stringContaining('/ads/'));
});
