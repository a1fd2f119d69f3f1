import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {selectTwoMessages} from '../support/inbox';
import {getButton, getMessageRow} from '../support/locators';
import {listInboxTexts} from '../support/ownerApi';
import {
  failRequests,
  hangRequests,
  recordRequestUrls,
} from '../support/requests';

const DELETION_URL = /\/messages\/bulk-delete$/;

async function deleteSelection(app: Page): Promise<void> {
  await getButton(app, 'Delete selected').click();
  await getButton(app, 'Delete 2 messages').click();
}

test.beforeEach(({owner, server}) =>
  server.sendMessages(owner.handle, ['First', 'Second', 'Third']),
);
test.beforeEach(({app}) => selectTwoMessages(app, 'First', 'Third'));

test('one request deletes only the selected messages', async ({app, owner}) => {
  const requestUrls = recordRequestUrls(app);

  await deleteSelection(app);

  await expect.poll(() => listInboxTexts(owner)).toEqual(['Second']);
  expect(requestUrls.filter(url => DELETION_URL.test(url))).toHaveLength(1);
});

test('a deletion closes the sheet and ends the selection', async ({app}) => {
  await deleteSelection(app);

  await expect(app.getByRole('dialog')).toBeHidden();
  await expect(getMessageRow(app, 'Second')).toBeVisible();
});

test('deleting every message shows the empty inbox', async ({app}) => {
  await app.getByRole('checkbox', {name: 'Second'}).click();

  await getButton(app, 'Delete selected').click();
  await getButton(app, 'Delete 3 messages').click();

  await expect(app.getByText('No messages yet')).toBeVisible();
});

test('the confirmation button is busy during the deletion', async ({app}) => {
  await hangRequests(app, DELETION_URL);

  await deleteSelection(app);

  await expect(getButton(app, 'Delete 2 messages')).toHaveAttribute(
    'aria-busy',
    'true',
  );
});

test('a failed deletion keeps the selection', async ({app}) => {
  await failRequests(app, DELETION_URL, 429);

  await deleteSelection(app);

  await expect(app.getByText('Try again later')).toBeVisible();
  await expect(getButton(app, 'Delete 2 messages')).toBeEnabled();
});

test('deletion is disabled while offline', async ({app, device}) => {
  await device.setSwitches({network: 'offline'});

  await getButton(app, 'Delete selected').click();

  await expect(getButton(app, 'Delete 2 messages')).toBeDisabled();
});
