import {
  getButton,
  getMessageRow,
  longPressMessageRow,
} from './support/appSteps';
import {expect, test} from './support/fixtures';

test.describe('with 45 messages', () => {
  test.beforeEach(({owner, server}) =>
    server.sendMessages(
      owner.handle,
      Array.from({length: 45}, (_, index) => `Question ${index + 1}`),
    ),
  );
  test.beforeEach(({app}) => getMessageRow(app, 'Question 45').hover());

  test('scrolling loads older pages', async ({app}) => {
    await expect(async () => {
      await app.mouse.wheel(0, 2000);
      expect(await getMessageRow(app, 'Question 1').isVisible()).toBe(true);
    }).toPass();
  });

  for (const count of [1, 15]) {
    test(`the top of the list shows the last of ${count} new messages`, async ({
      app,
      owner,
      server,
    }) => {
      await server.sendMessages(
        owner.handle,
        Array.from({length: count}, (_, index) => `New ${index + 1}`),
      );

      await expect(getMessageRow(app, `New ${count}`)).toBeInViewport({
        ratio: 1,
      });
    });
  }

  test('a new message does not move a list that is scrolled down', async ({
    app,
    owner,
    server,
  }) => {
    await app.mouse.wheel(0, 800);
    await expect(getMessageRow(app, 'Question 33')).toBeInViewport();

    await server.sendMessage(owner.handle, 'New');

    await expect(app.getByRole('tab', {name: 'Unanswered 46'})).toBeVisible();
    await expect(getMessageRow(app, 'Question 33')).toBeInViewport();
  });
});

test.describe('with three messages', () => {
  test.beforeEach(({owner, server}) =>
    server.sendMessages(owner.handle, [
      'Fav movie?',
      'Любимый ФИЛЬМ?',
      '100%_ sure?',
    ]),
  );

  for (const [query, expectedText] of [
    ['MOVIE', 'Fav movie?'],
    ['фильм', 'Любимый ФИЛЬМ?'],
    ['%_', '100%_ sure?'],
  ]) {
    test(`searching for ${query} finds only its message`, async ({app}) => {
      await getButton(app, 'Search').click();

      await app.getByRole('searchbox').fill(query);

      await expect(app.getByRole('button', {name: 'Unread, '})).toContainText(
        expectedText,
      );
    });
  }

  test('a search with no match says so', async ({app}) => {
    await getButton(app, 'Search').click();

    await app.getByRole('searchbox').fill('pasta');

    await expect(app.getByText('No results')).toBeVisible();
  });

  test('deletes the selected messages', async ({app, owner}) => {
    await longPressMessageRow(app, 'Fav movie?');
    await getButton(app, 'Select').click();
    await app.getByRole('checkbox', {name: '100%_ sure?'}).click();

    await getButton(app, 'Delete selected').click();
    await getButton(app, 'Delete 2 messages').click();

    await expect(app.getByRole('heading', {name: 'Inbox'})).toBeVisible();
    await expect(app.getByRole('dialog')).toBeHidden();
    expect((await owner.api.get('/messages')).items).toMatchObject([
      {text: 'Любимый ФИЛЬМ?'},
    ]);
  });

  test('marks every message as read', async ({app, owner}) => {
    await getButton(app, 'Mark all as read').click();

    await expect(getButton(app, 'Mark all as read')).toBeHidden();
    await expect(app.getByRole('button', {name: 'Unread, '})).toHaveCount(0);
    expect(await owner.api.get('/messages/counts')).toMatchObject({unread: 0});
  });
});
