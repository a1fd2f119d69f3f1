import {expect, test} from '../support/fixtures';
import {
  clickButton,
  deleteNewestMessage,
  replyToNewestMessage,
  sendMessage,
} from './actions';

test.beforeEach(async ({page, owner}) => {
  await sendMessage(page, owner, 'Fav movie?');
  await sendMessage(page, owner, 'Fav book?');
});

test('lists messages newest first, with their reply state', async ({
  page,
  owner,
}) => {
  await replyToNewestMessage(owner, 'Dune');

  await page.getByRole('link', {name: 'Sent messages'}).click();

  await expect(page.getByRole('listitem')).toHaveText(
    [/Fav book\?.*Replied/s, /Fav movie\?.*No reply yet/s],
    {useInnerText: true},
  );
});

test('keeps the handle out of the page and the storage', async ({
  page,
  context,
  owner,
}) => {
  await page.goto('/sent');
  await page.getByText('Fav movie?').waitFor();

  expect(await page.content()).not.toContain(owner.handle);
  expect(JSON.stringify(await context.storageState())).not.toContain(
    owner.handle,
  );
});

test('opens the reply page of a row', async ({page}) => {
  const replyUrl = page.url();
  await page.goto('/sent');

  await page.getByRole('link', {name: 'Fav book?'}).click();

  await expect(page).toHaveURL(replyUrl);
});

test('marks a deleted conversation', async ({page, owner}) => {
  await deleteNewestMessage(owner);

  await page.goto('/sent');

  await expect(
    page.getByRole('link', {name: 'This conversation no longer exists'}),
  ).toBeVisible();
});

test('loads the rows on Retry after a connection failure', async ({page}) => {
  await page.route('**/r/*', route => route.abort('internetdisconnected'), {
    times: 2,
  });
  await page.goto('/sent');

  await clickButton(page, 'Retry');

  await expect(page.getByRole('listitem')).toContainText([
    'Fav book?',
    'Fav movie?',
  ]);
});

test('forgets one message', async ({page}) => {
  await page.goto('/sent');

  await page.getByRole('button', {name: 'Forget this message'}).first().click();
  await clickButton(page, 'Forget message');
  await page.reload();

  await expect(page.getByRole('listitem')).toHaveText([/Fav movie\?/]);
});

test('forgets all messages', async ({page}) => {
  await page.goto('/sent');

  await clickButton(page, 'Forget all');
  await clickButton(page, 'Forget all messages');

  await expect(page.getByText('Nothing sent yet')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('forgets nothing after Cancel', async ({page}) => {
  await page.goto('/sent');

  await clickButton(page, 'Forget all');
  await clickButton(page, 'Cancel');

  await expect(page.getByRole('listitem')).toHaveCount(2);
});
