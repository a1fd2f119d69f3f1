import {expect, test} from '../support/fixtures';
import {getButton, getMessageRow} from '../support/locators';
import {openSetting} from '../support/navigation';
import {
  blockNewestSender,
  getNewestMessageId,
  listInboxTexts,
} from '../support/ownerApi';
import {
  SEND_REFUSAL,
  sendMessageInBrowser,
  submitMessage,
} from '../support/sendPage';

const ABUSIVE_TEXT = 'Nobody likes you';

test.beforeEach(({owner, sender}) =>
  sendMessageInBrowser(sender, owner, ABUSIVE_TEXT),
);

test('acceptance 6: reporting hides the message and opens a report', async ({
  app,
  owner,
  server,
}) => {
  const messageId = await getNewestMessageId(owner);
  await getMessageRow(app, ABUSIVE_TEXT).click();

  await getButton(app, 'Report').click();
  await app.getByRole('radio', {name: 'Harassment'}).click();
  await getButton(app, 'Report and hide').click();

  await expect(app.getByText('No messages yet')).toBeVisible();
  expect(await listInboxTexts(owner)).toEqual([]);
  expect(await server.listReports()).toContainEqual({
    messageId,
    reason: 'harassment',
    state: 'open',
  });
});

test('a report can also block the sender', async ({app, owner, sender}) => {
  await getMessageRow(app, ABUSIVE_TEXT).click();
  await getButton(app, 'Report').click();
  await app.getByRole('radio', {name: 'Spam'}).click();
  await app.getByRole('switch', {name: 'Block this sender too'}).click();
  await getButton(app, 'Report and hide').click();
  await expect(app.getByText('Reported, hidden and blocked')).toBeVisible();

  await sender.goto(owner.link);
  await submitMessage(sender, 'Me again');

  await expect(sender.getByRole('alert')).toHaveText(SEND_REFUSAL);
});

test.describe('a block', () => {
  test.beforeEach(async ({app}) => {
    await getMessageRow(app, ABUSIVE_TEXT).click();
    await getButton(app, 'Block').click();
    await getButton(app, 'Block sender').click();
    await expect(app.getByText('Sender blocked')).toBeVisible();
  });

  test('refuses the sender’s browser', async ({owner, sender}) => {
    await sender.goto(owner.link);

    await submitMessage(sender, 'Me again');

    await expect(sender.getByRole('alert')).toHaveText(SEND_REFUSAL);
  });

  test('accepts another browser on the same network', async ({owner, page}) => {
    await sendMessageInBrowser(page, owner, 'Fav movie?');

    expect(await listInboxTexts(owner)).toEqual(['Fav movie?', ABUSIVE_TEXT]);
  });
});

test('Unblock all accepts a blocked browser again', async ({
  app,
  owner,
  sender,
}) => {
  await blockNewestSender(owner);
  await openSetting(app, 'Blocked senders, 1');
  await getButton(app, 'Unblock all').click();
  await getButton(app, 'Unblock everyone').click();
  await expect(app.getByText('Nobody is blocked')).toBeVisible();

  await sendMessageInBrowser(sender, owner, 'Sorry');

  expect(await listInboxTexts(owner)).toContain('Sorry');
});
