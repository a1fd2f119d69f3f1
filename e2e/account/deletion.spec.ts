import type {Page} from '@playwright/test';

import {getMessageRow} from '../support/appSteps';
import {expect, test} from '../support/fixtures';
import {
  clickButton,
  confirmDeletion,
  sendMessage,
  signInForDeletion,
} from '../website/actions';
import {openSetting} from './actions';

const DELETED_NOTICE = 'This conversation no longer exists';

test.beforeEach(async ({app, owner, sender}) => {
  await sendMessage(sender, owner, 'Fav movie?');
  await expect(getMessageRow(app, 'Fav movie?')).toBeVisible();
});

async function deleteAccountInApp(app: Page) {
  await openSetting(app, 'Delete account');
  await app.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(app, 'Delete my account');
  await expect(app.getByRole('button', {name: 'Get my link'})).toBeVisible();
}

function readStorage(app: Page) {
  return app.evaluate(() => JSON.stringify(localStorage));
}

test('acceptance 12: deleting on the web removes the account everywhere', async ({
  app,
  owner,
  page,
  sender,
}) => {
  await signInForDeletion(page, owner);
  await confirmDeletion(page);

  await expect(app.getByRole('button', {name: 'Get my link'})).toBeVisible();
  await sender.reload();
  await expect(sender.getByRole('heading')).toHaveText(DELETED_NOTICE);
  await sender.goto(owner.link);
  await expect(sender.getByRole('heading')).toHaveText(
    "This link doesn't exist",
  );
});

test('deleting in the app removes the conversations', async ({app, sender}) => {
  await deleteAccountInApp(app);

  await expect(app.getByRole('alert')).toContainText(
    'Your account has been deleted.',
  );
  await sender.reload();
  await expect(sender.getByRole('heading')).toHaveText(DELETED_NOTICE);
});

test('deleting in the app clears the cached messages', async ({app}) => {
  await expect.poll(() => readStorage(app)).toContain('Fav movie?');

  await deleteAccountInApp(app);

  expect(await readStorage(app)).not.toContain('Fav movie?');
});
