import {getButton, getMessageRow} from '../support/appSteps';
import {expect, pairBrowser, replyFromPhone, test} from './fixtures';

test('a new message arrives without a reload', async ({
  viewer,
  server,
  owner,
}) => {
  await server.sendMessage(owner.handle, 'Best trip?');

  await expect(getMessageRow(viewer, 'Unread, Best trip?')).toBeVisible();
});

test('a new message is in view at the top of a long list', async ({
  page,
  owner,
  server,
}) => {
  await server.sendMessages(
    owner.handle,
    Array.from({length: 12}, (_, index) => `Question ${index + 1}`),
  );
  await pairBrowser(page, owner);
  await getMessageRow(page, 'Question 12').waitFor();

  await server.sendMessages(owner.handle, ['Best trip?']);

  await expect(getMessageRow(page, 'Best trip?')).toBeInViewport({ratio: 1});
});

test('an open message has no write controls and stays unread', async ({
  viewer,
  owner,
}) => {
  await getMessageRow(viewer, 'Fav movie?').click();

  await expect(
    viewer.getByText('Reply from the app on your phone.'),
  ).toBeVisible();
  await expect(viewer.getByRole('textbox')).toHaveCount(0);
  await expect(
    viewer.getByRole('button', {name: /Report|Block|Delete|Mark all/}),
  ).toHaveCount(0);
  expect(await owner.api.get('/messages/counts')).toMatchObject({unread: 1});
});

test('a reply from the phone appears, and extends the streak', async ({
  viewer,
  owner,
  messageId,
}) => {
  await getMessageRow(viewer, 'Fav movie?').click();

  await replyFromPhone(owner, messageId, 'Dune');

  await expect(viewer.getByText('Dune')).toBeVisible();
  await expect(viewer.getByRole('img', {name: /streak/})).toContainText('1');
});

test('an answered message leaves the Unanswered tab', async ({
  viewer,
  owner,
  messageId,
}) => {
  await viewer.getByRole('tab', {name: 'Unanswered 1'}).click();

  await replyFromPhone(owner, messageId, 'Dune');

  await expect(viewer.getByText('All caught up')).toBeVisible();
});

test('a message that is deleted on the phone disappears', async ({
  viewer,
  owner,
  messageId,
}) => {
  await getMessageRow(viewer, 'Fav movie?').click();

  await owner.api.delete('/messages/{id}', {path: {id: messageId}});

  await expect(viewer.getByText('This message is gone')).toBeVisible();
  await expect(viewer.getByText('Fav movie?')).toHaveCount(0);
});

test('scrolling loads older pages', async ({page, owner, server}) => {
  await server.sendMessages(
    owner.handle,
    Array.from({length: 45}, (_, index) => `Question ${index + 1}`),
  );
  await pairBrowser(page, owner);
  await getMessageRow(page, 'Question 45').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getMessageRow(page, 'Question 1').isVisible()).toBe(true);
  }).toPass();
});

test('search finds a message by its reply', async ({
  viewer,
  server,
  owner,
  messageId,
}) => {
  await server.sendMessage(owner.handle, 'Best trip?');
  await replyFromPhone(owner, messageId, 'Дюна');

  await getButton(viewer, 'Search').click();
  await viewer.getByRole('searchbox').fill('дюна');

  await expect(getMessageRow(viewer, 'Fav movie?')).toBeVisible();
  await expect(getMessageRow(viewer, 'Best trip?')).toHaveCount(0);
});

test('search says when nothing matches', async ({viewer}) => {
  await getButton(viewer, 'Search').click();

  await viewer.getByRole('searchbox').fill('100%_');

  await expect(viewer.getByText('matches “100%_”')).toBeVisible();
});

test('the inbox catches up after being offline', async ({
  viewer,
  context,
  server,
  owner,
}) => {
  await context.setOffline(true);
  await expect(viewer.getByRole('status')).toContainText('You’re offline.');
  await server.sendMessage(owner.handle, 'Best trip?');

  await context.setOffline(false);

  await expect(getMessageRow(viewer, 'Best trip?')).toBeVisible();
});
