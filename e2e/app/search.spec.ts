import {expect, test} from '../support/fixtures';
import {SEARCH_URL, searchMessages} from '../support/inbox';
import {getButton, getMessageRow, getUnreadRows} from '../support/locators';
import {replyToNewestMessage} from '../support/ownerApi';
import {failRequests, hangRequests} from '../support/requests';

test.beforeEach(({owner, server}) =>
  server.sendMessages(owner.handle, [
    'Любимый ФИЛЬМ?',
    '100%_ sure?',
    'Fav movie?',
  ]),
);

for (const [query, expectedText] of [
  ['MOVIE', 'Fav movie?'],
  ['фильм', 'Любимый ФИЛЬМ?'],
  ['%_', '100%_ sure?'],
]) {
  test(`the query ${query} finds only its message`, async ({app}) => {
    await searchMessages(app, query);

    await expect(getUnreadRows(app)).toHaveCount(1);
    await expect(getMessageRow(app, expectedText)).toBeVisible();
  });
}

test('a query finds only the message with that reply', async ({app, owner}) => {
  await replyToNewestMessage(owner, 'Dune');

  await searchMessages(app, 'dune');

  await expect(getMessageRow(app, 'Fav movie?')).toBeVisible();
  await expect(getUnreadRows(app)).toHaveCount(0);
});

test('a blank query replaces the results with the initial hint', async ({
  app,
}) => {
  await searchMessages(app, 'movie');
  await expect(getUnreadRows(app)).toHaveCount(1);

  await app.getByRole('searchbox').fill(' ');

  await expect(app.getByText('Find a message')).toBeVisible();
});

for (const [name, query, expectedText] of [
  ['a query with no match', 'pasta', 'No results'],
  [
    'a query with a NUL character',
    'hi\u0000',
    'That has a character that can’t be used.',
  ],
]) {
  test(`${name} shows "${expectedText}"`, async ({app}) => {
    await searchMessages(app, query);

    await expect(app.getByText(expectedText)).toBeVisible();
  });
}

test('a pending search shows a skeleton', async ({app}) => {
  await hangRequests(app, SEARCH_URL);

  await searchMessages(app, 'movie');

  await expect(app.getByRole('progressbar')).toBeVisible();
});

test('Retry repeats a failed search', async ({app}) => {
  await failRequests(app, SEARCH_URL, 429);
  await searchMessages(app, 'movie');
  await expect(app.getByText('Try again later')).toBeVisible();
  await app.unrouteAll();

  await getButton(app, 'Retry').click();

  await expect(getMessageRow(app, 'Fav movie?')).toBeVisible();
});

test('an offline search runs after reconnecting', async ({app, device}) => {
  await expect(getMessageRow(app, 'Fav movie?')).toBeVisible();
  await device.setSwitches({network: 'offline'});
  await searchMessages(app, 'movie');
  await expect(app.getByText('Search needs a connection')).toBeVisible();

  await device.setSwitches({network: 'online'});

  await expect(getMessageRow(app, 'Fav movie?')).toBeVisible();
});
