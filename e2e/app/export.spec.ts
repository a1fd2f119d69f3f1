import {text} from 'node:stream/consumers';

import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {openSetting, openTab} from '../support/navigation';
import {addFilterTerm, replyToNewestMessage} from '../support/ownerApi';
import {failRequests, hangRequests} from '../support/requests';

const EXPORT_URL = '**/account/export';

async function downloadExport(app: Page) {
  await openSetting(app, 'Export my data');
  const downloadPromise = app.waitForEvent('download');
  await app.getByRole('link', {name: 'Download'}).click();
  const download = await downloadPromise;
  return text(await download.createReadStream());
}

test('the export has the profile, messages, replies and terms', async ({
  app,
  owner,
  server,
}) => {
  await server.sendMessage(owner.handle, 'Fav movie?');
  await replyToNewestMessage(owner, 'Dune');
  await addFilterTerm(owner, 'idiot');

  const exportText = await downloadExport(app);

  expect(JSON.parse(exportText)).toMatchObject({
    profile: {email: owner.email, handle: owner.handle},
    messages: [{text: 'Fav movie?', reply: {text: 'Dune'}}],
    filterTerms: ['idiot'],
  });
});

test('the export has no reply token', async ({app, owner, server}) => {
  const replyToken = await server.sendMessage(owner.handle, 'Fav movie?');

  const exportText = await downloadExport(app);

  expect(exportText).toContain('Fav movie?');
  expect(exportText).not.toContain(replyToken);
});

test('the export of a new account has empty lists', async ({app}) => {
  const exportText = await downloadExport(app);

  expect(JSON.parse(exportText)).toMatchObject({messages: [], filterTerms: []});
});

test('the row is busy during the download', async ({app}) => {
  await hangRequests(app, EXPORT_URL);

  await openSetting(app, 'Export my data');

  await expect(getButton(app, 'Export my data')).toHaveAttribute(
    'aria-busy',
    'true',
  );
});

test('a failed download shows an error and allows a retry', async ({app}) => {
  await failRequests(app, EXPORT_URL, 429);

  await openSetting(app, 'Export my data');

  await expect(app.getByText('We couldn’t export your data.')).toBeVisible();
  await expect(getButton(app, 'Export my data')).toBeEnabled();
});

test('the row is disabled while offline', async ({app, device}) => {
  await openTab(app, 'Settings');

  await device.setSwitches({network: 'offline'});

  await expect(getButton(app, 'Export my data')).toBeDisabled();
});
