import {getMessageRow} from '../support/appSteps';
import {expect, test} from '../support/fixtures';
import {
  blockNewestSender,
  clickButton,
  listInboxTexts,
  sendMessage,
  submitMessage,
} from '../website/actions';
import {openSetting} from './actions';

const REFUSAL = "This message can't be sent.";
const ABUSIVE_TEXT = 'Nobody likes you';

test.beforeEach(({owner, sender}) => sendMessage(sender, owner, ABUSIVE_TEXT));

test('acceptance 6: reporting hides the message and opens a report', async ({
  app,
  owner,
  server,
}) => {
  const {items: messages} = await owner.api.get('/messages');
  await getMessageRow(app, ABUSIVE_TEXT).click();

  await clickButton(app, 'Report');
  await app.getByRole('radio', {name: 'Harassment'}).click();
  await clickButton(app, 'Report and hide');

  await expect(app.getByText('No messages yet')).toBeVisible();
  expect(await listInboxTexts(owner)).toEqual([]);
  expect(await server.listReports()).toContainEqual({
    messageId: messages[0]?.id,
    reason: 'harassment',
    state: 'open',
  });
});

test('a report can also block the sender', async ({app, owner, sender}) => {
  await getMessageRow(app, ABUSIVE_TEXT).click();
  await clickButton(app, 'Report');
  await app.getByRole('radio', {name: 'Spam'}).click();
  await app.getByRole('switch', {name: 'Block this sender too'}).click();
  await clickButton(app, 'Report and hide');
  await expect(app.getByText('Reported, hidden and blocked')).toBeVisible();

  await sender.goto(owner.link);
  await submitMessage(sender, 'Me again');

  await expect(sender.getByRole('alert')).toHaveText(REFUSAL);
});

test('a block refuses that browser only', async ({
  app,
  openBrowser,
  owner,
  sender,
}) => {
  await getMessageRow(app, ABUSIVE_TEXT).click();
  await clickButton(app, 'Block');
  await clickButton(app, 'Block sender');
  await expect(app.getByText('Sender blocked')).toBeVisible();

  await sender.goto(owner.link);
  await submitMessage(sender, 'Me again');
  await sendMessage(await openBrowser(), owner, 'Fav movie?');

  await expect(sender.getByRole('alert')).toHaveText(REFUSAL);
  expect(await listInboxTexts(owner)).toEqual(['Fav movie?', ABUSIVE_TEXT]);
});

test('Unblock all accepts a blocked browser again', async ({
  app,
  owner,
  sender,
}) => {
  await blockNewestSender(owner);
  await openSetting(app, 'Blocked senders, 1');
  await clickButton(app, 'Unblock all');
  await clickButton(app, 'Unblock everyone');
  await expect(app.getByText('Nobody is blocked')).toBeVisible();

  await sendMessage(sender, owner, 'Sorry');

  expect(await listInboxTexts(owner)).toContain('Sorry');
});
