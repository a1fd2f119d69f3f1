import {scrollUntilVisible} from '../support/inbox';
import {getButton, getMessageRow} from '../support/locators';
import {openTab} from '../support/navigation';
import {deleteNewestMessage, replyToNewestMessage} from '../support/ownerApi';
import {pairBrowser} from '../support/pairPage';
import {createNumberedTexts, MARKUP_TEXT} from '../support/sampleMessages';
import {expect, test} from './fixtures';

const REPLY_HINT = 'Reply from the app on your phone.';

test('a new message arrives without a reload', async ({
  owner,
  server,
  viewer,
}) => {
  await server.sendMessage(owner.handle, 'Best trip?');

  await expect(getMessageRow(viewer, 'Unread, Best trip?')).toBeVisible();
});

test('an open message has no write controls', async ({viewer}) => {
  await getMessageRow(viewer, 'Fav movie?').click();

  await expect(viewer.getByText(REPLY_HINT)).toBeVisible();
  await expect(viewer.getByRole('textbox')).toHaveCount(0);
  await expect(getButton(viewer, /Report|Block|Delete|Mark all/)).toHaveCount(
    0,
  );
});

test('an open message stays unread', async ({owner, viewer}) => {
  await getMessageRow(viewer, 'Fav movie?').click();
  await viewer.getByText(REPLY_HINT).waitFor();

  expect(await owner.api.get('/messages/counts')).toMatchObject({unread: 1});
});

test('markup in a message is shown as typed', async ({
  owner,
  server,
  viewer,
}) => {
  await server.sendMessage(owner.handle, MARKUP_TEXT);

  await expect(viewer.getByText(MARKUP_TEXT)).toBeVisible();
});

test('a reply from the phone appears in the open message', async ({
  owner,
  viewer,
}) => {
  await getMessageRow(viewer, 'Fav movie?').click();

  await replyToNewestMessage(owner, 'Dune');

  await expect(viewer.getByText('Dune')).toBeVisible();
});

test('a reply from the phone extends the streak', async ({owner, viewer}) => {
  await replyToNewestMessage(owner, 'Dune');

  await expect(viewer.getByRole('img', {name: /streak/})).toContainText('1');
});

test('an answered message leaves the Unanswered tab', async ({
  owner,
  viewer,
}) => {
  await openTab(viewer, 'Unanswered 1');

  await replyToNewestMessage(owner, 'Dune');

  await expect(viewer.getByText('All caught up')).toBeVisible();
});

test('a message that is deleted on the phone disappears', async ({
  owner,
  viewer,
}) => {
  await getMessageRow(viewer, 'Fav movie?').click();

  await deleteNewestMessage(owner);

  await expect(viewer.getByText('This message is gone')).toBeVisible();
  await expect(viewer.getByText('Fav movie?')).toHaveCount(0);
});

test('scrolling loads older pages', async ({owner, page, server}) => {
  await server.sendMessages(owner.handle, createNumberedTexts('Question', 45));
  await pairBrowser(page, owner);
  await getMessageRow(page, 'Question 45').hover();

  await scrollUntilVisible(getMessageRow(page, 'Question 1'));

  await expect(getMessageRow(page, 'Question 1')).toBeVisible();
});

test('reconnecting loads the missed messages', async ({
  context,
  owner,
  server,
  viewer,
}) => {
  await context.setOffline(true);
  await expect(viewer.getByRole('status')).toContainText('You’re offline.');
  await server.sendMessage(owner.handle, 'Best trip?');

  await context.setOffline(false);

  await expect(getMessageRow(viewer, 'Best trip?')).toBeVisible();
});

test('a new message is in view at the top of a long list', async ({
  page,
  owner,
  server,
}) => {
  await server.sendMessages(owner.handle, createNumberedTexts('Question', 12));
  await pairBrowser(page, owner);
  await getMessageRow(page, 'Question 12').waitFor();

  await server.sendMessages(owner.handle, ['Best trip?']);

  await expect(getMessageRow(page, 'Best trip?')).toBeInViewport({ratio: 1});
});
