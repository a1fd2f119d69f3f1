import type {Page} from '@playwright/test';

import {searchMessages} from '../support/inbox';
import {getButton, getMessageRow} from '../support/locators';
import {openSetting} from '../support/navigation';
import {revokeBrowser} from '../support/ownerApi';
import {pairBrowser} from '../support/pairPage';
import {readWebStorage} from '../support/webStorage';
import {expect, test} from './fixtures';

const SESSION_LIFETIME_SECONDS = 12 * 3600;

async function expectClearedScreen(
  viewer: Page,
  reason: string,
): Promise<void> {
  await expect(viewer.getByRole('alert')).toContainText(reason);
  await expect(viewer.getByText('Fav movie?')).toHaveCount(0);
}

test('revoking on the phone clears the screen', async ({app, viewer}) => {
  await openSetting(app, 'Web pairing');

  await getButton(app, /^Revoke /).click();
  await getButton(app, 'Revoke access').click();

  await expectClearedScreen(viewer, 'Access was revoked');
});

test('deleting the account clears the screen', async ({owner, viewer}) => {
  await owner.api.delete('/account');

  await expectClearedScreen(viewer, 'This account was deleted');
});

test('expiry clears the screen, also while offline', async ({
  context,
  owner,
  page,
  server,
}) => {
  await server.sendMessage(owner.handle, 'Fav movie?');
  await page.clock.install();
  await pairBrowser(page, owner);
  await getMessageRow(page, 'Fav movie?').waitFor();
  await context.setOffline(true);

  await page.clock.fastForward(SESSION_LIFETIME_SECONDS * 1000);

  await expectClearedScreen(page, 'Your pairing has expired');
});

test('expiry clears the screen when the browser’s clock is behind', async ({
  server,
  viewer,
}) => {
  await server.advanceClock(SESSION_LIFETIME_SECONDS);

  await expectClearedScreen(viewer, 'Your pairing has expired');
});

test('revocation clears the screen when WebSockets are blocked', async ({
  owner,
  viewer,
}) => {
  await viewer.routeWebSocket(/socket\.io/, () => {});
  await viewer.reload();
  await getMessageRow(viewer, 'Fav movie?').waitFor();

  await revokeBrowser(owner);

  await expectClearedScreen(viewer, 'This browser is no longer paired');
});

test('a session that was revoked while the page was closed does not resume', async ({
  owner,
  viewer,
}) => {
  await viewer.goto('/rules');
  await revokeBrowser(owner);

  await viewer.goBack();

  await expectClearedScreen(viewer, 'This browser is no longer paired');
});

test('Unpair leaves nothing in the browser’s storage', async ({viewer}) => {
  await searchMessages(viewer, 'movie');

  await getButton(viewer, 'Unpair').click();

  await expectClearedScreen(viewer, 'This browser is unpaired');
  expect(await readWebStorage(viewer)).toBe('{}');
});

test('message text is never in the browser’s storage or URL', async ({
  viewer,
}) => {
  await getMessageRow(viewer, 'Fav movie?').click();
  await getButton(viewer, 'Make sticker').click();
  await viewer.getByRole('img', {name: 'Fav movie?'}).waitFor();

  expect(await readWebStorage(viewer)).not.toContain('movie');
  expect(viewer.url()).not.toContain('movie');
});
