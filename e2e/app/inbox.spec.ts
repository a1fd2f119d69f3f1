import {expect, test} from '../support/fixtures';
import {scrollUntilVisible} from '../support/inbox';
import {getMessageRow} from '../support/locators';
import {deleteNewestMessage} from '../support/ownerApi';
import {createNumberedTexts} from '../support/sampleMessages';

const TEXTS = createNumberedTexts('Question', 45);

test.beforeEach(({owner, server}) => server.sendMessages(owner.handle, TEXTS));
test.beforeEach(({app}) => getMessageRow(app, 'Question 45').hover());

test('scrolling loads older pages', async ({app}) => {
  await scrollUntilVisible(getMessageRow(app, 'Question 1'));

  await expect(getMessageRow(app, 'Question 1')).toBeVisible();
});

test('a deletion and an arrival between two pages repeat or skip no row', async ({
  app,
  owner,
  server,
}) => {
  await deleteNewestMessage(owner);
  await server.sendMessages(owner.handle, ['Question 46', 'Question 47']);
  await expect(getMessageRow(app, 'Question 47')).toBeVisible();

  await app.setViewportSize({width: 390, height: 6000});

  // The list recycles its rows, so their order in the DOM is arbitrary.
  await expect
    .poll(async () => (await app.getByText(/^Question/).allInnerTexts()).sort())
    .toEqual([...TEXTS.slice(0, -1), 'Question 46', 'Question 47'].sort());
});

for (const messageCount of [1, 15]) {
  test(`the newest message is in view after a batch of ${messageCount}`, async ({
    app,
    owner,
    server,
  }) => {
    await server.sendMessages(
      owner.handle,
      createNumberedTexts('New', messageCount),
    );

    await expect(getMessageRow(app, `New ${messageCount}`)).toBeInViewport({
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
