import {SEARCH_URL, searchMessages} from '../support/inbox';
import {getButton, getMessageRow} from '../support/locators';
import {replyToNewestMessage} from '../support/ownerApi';
import {failRequests, hangRequests} from '../support/requests';
import {expect, test} from './fixtures';

test('a query finds a message by its reply', async ({
  owner,
  server,
  viewer,
}) => {
  await replyToNewestMessage(owner, 'Дюна');
  await server.sendMessage(owner.handle, 'Best trip?');

  await searchMessages(viewer, 'дюна');

  await expect(getMessageRow(viewer, 'Fav movie?')).toBeVisible();
  await expect(getMessageRow(viewer, 'Best trip?')).toHaveCount(0);
});

test('a query with no match is quoted as typed', async ({viewer}) => {
  await searchMessages(viewer, '100%_');

  await expect(viewer.getByText('matches “100%_”')).toBeVisible();
});

test('a pending search shows a skeleton', async ({viewer}) => {
  await hangRequests(viewer, SEARCH_URL);

  await searchMessages(viewer, 'movie');

  await expect(viewer.getByRole('progressbar')).toBeVisible();
});

test('a failed search offers Retry', async ({viewer}) => {
  await failRequests(viewer, SEARCH_URL, 429);

  await searchMessages(viewer, 'movie');

  await expect(getButton(viewer, 'Retry')).toBeVisible();
});

test('an offline search says that it needs a connection', async ({
  context,
  viewer,
}) => {
  await context.setOffline(true);

  await searchMessages(viewer, 'movie');

  await expect(viewer.getByText('Search needs a connection')).toBeVisible();
});
