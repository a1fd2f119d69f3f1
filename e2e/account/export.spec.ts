import {text} from 'node:stream/consumers';

import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {addFilterTerm, replyToNewestMessage} from '../website/actions';
import {openSetting} from './actions';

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
