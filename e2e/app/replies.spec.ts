import {expect, test} from '../support/fixtures';
import {sendReply} from '../support/inbox';
import {getButton, getMessageRow} from '../support/locators';
import {sendMessageInBrowser} from '../support/sendPage';

test('acceptance 5: the sender reads the reply, and neither side learns of the other', async ({
  app,
  owner,
  sender,
}) => {
  await sendMessageInBrowser(sender, owner, 'Fav movie?');
  const replyToken = sender.url().match(/\/reply\/(\w+)/)[1];
  await getMessageRow(app, 'Fav movie?').click();

  await sendReply(app, 'Dune');

  await expect(sender.getByText('Dune')).toBeVisible();
  expect(await sender.content()).not.toContain(owner.handle);
  await expect(getButton(app, 'Edit reply')).toBeVisible();
  expect(await app.content()).not.toContain(replyToken);
  const {items} = await owner.api.get('/messages');
  expect(Object.keys(items[0]).sort()).toEqual([
    'createdAt',
    'id',
    'read',
    'reply',
    'text',
  ]);
});

test('a reply of invisible characters is refused as empty', async ({
  app,
  owner,
  server,
}) => {
  await server.sendMessage(owner.handle, 'Fav movie?');
  await getMessageRow(app, 'Fav movie?').click();

  await sendReply(app, '\u200b');

  await expect(app.getByRole('alert')).toContainText('Write something first.');
});

test.describe('an answered message', () => {
  test.beforeEach(async ({app, owner, page, server}) => {
    const replyToken = await server.sendMessage(owner.handle, 'Fav movie?');
    await getMessageRow(app, 'Fav movie?').click();
    await sendReply(app, 'Dune');
    await expect(getButton(app, 'Edit reply')).toBeVisible();
    await page.goto(`/reply/${replyToken}`);
  });

  test('shows an edited reply to the sender', async ({app, page}) => {
    await getButton(app, 'Edit reply').click();

    await sendReply(app, 'Arrival');

    await expect(page.getByText('Arrival')).toBeVisible();
  });

  test('shows "No reply yet" after the reply is deleted', async ({
    app,
    page,
  }) => {
    await getButton(app, 'Edit reply').click();
    await getButton(app, 'Delete reply').click();

    await getButton(app.getByRole('dialog'), 'Delete reply').click();

    await expect(page.getByText('No reply yet')).toBeVisible();
  });

  test('no longer exists for the sender after it is deleted', async ({
    app,
    page,
  }) => {
    await getButton(app, 'Delete').click();

    await getButton(app, 'Delete message').click();

    await expect(app.getByText('No messages yet')).toBeVisible();
    await expect(
      page.getByText('This conversation no longer exists'),
    ).toBeVisible();
  });
});
