import type {Page} from '@playwright/test';

import {confirmDeletion, signInForDeletion} from '../support/deletionPage';
import {expect, test} from '../support/fixtures';
import {getButton, getField, getMessageRow} from '../support/locators';
import {openSetting} from '../support/navigation';
import {sendMessageInBrowser} from '../support/sendPage';
import {readWebStorage} from '../support/webStorage';

const DELETED_NOTICE = 'This conversation no longer exists';

test.beforeEach(async ({app, owner, sender}) => {
  await sendMessageInBrowser(sender, owner, 'Fav movie?');
  await expect(getMessageRow(app, 'Fav movie?')).toBeVisible();
});

async function deleteAccountInApp(app: Page) {
  await openSetting(app, 'Delete account');
  await getField(app, 'Type DELETE to confirm').fill('DELETE');
  await getButton(app, 'Delete my account').click();
  await expect(getButton(app, 'Get my link')).toBeVisible();
}

test('acceptance 12: deleting on the web removes the account everywhere', async ({
  app,
  owner,
  page,
  sender,
}) => {
  await signInForDeletion(page, owner);
  await confirmDeletion(page);

  await expect(getButton(app, 'Get my link')).toBeVisible();
  await sender.reload();
  await expect(sender.getByRole('heading')).toHaveText(DELETED_NOTICE);
  await sender.goto(owner.link);
  await expect(sender.getByRole('heading')).toHaveText(
    "This link doesn't exist",
  );
});

test('deleting in the app shows a confirmation', async ({app}) => {
  await deleteAccountInApp(app);

  await expect(app.getByRole('alert')).toContainText(
    'Your account has been deleted.',
  );
});

test('deleting in the app removes the conversations', async ({app, sender}) => {
  await deleteAccountInApp(app);

  await sender.reload();

  await expect(sender.getByRole('heading')).toHaveText(DELETED_NOTICE);
});

test('deleting in the app clears the cached messages', async ({app}) => {
  await expect.poll(() => readWebStorage(app)).toContain('Fav movie?');

  await deleteAccountInApp(app);

  expect(await readWebStorage(app)).not.toContain('Fav movie?');
});
