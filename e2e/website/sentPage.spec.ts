import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {deleteNewestMessage, replyToNewestMessage} from '../support/ownerApi';
import {MARKUP_TEXT} from '../support/sampleMessages';
import {sendMessageInBrowser} from '../support/sendPage';

test.beforeEach(async ({owner, page}) => {
  await sendMessageInBrowser(page, owner, 'Fav movie?');
  await sendMessageInBrowser(page, owner, 'Fav book?');
});

test('lists messages newest first, with their reply state', async ({
  owner,
  page,
}) => {
  await replyToNewestMessage(owner, 'Dune');

  await page.getByRole('link', {name: 'Sent messages'}).click();

  await expect(page.getByRole('listitem')).toHaveText(
    [/Fav book\?.*Replied/s, /Fav movie\?.*No reply yet/s],
    {useInnerText: true},
  );
});

test('keeps the handle out of the page and the storage', async ({
  context,
  owner,
  page,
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

test('shows markup as typed', async ({owner, page}) => {
  await sendMessageInBrowser(page, owner, MARKUP_TEXT);

  await page.goto('/sent');

  await expect(page.getByText(MARKUP_TEXT)).toBeVisible();
});

test('marks a deleted conversation', async ({owner, page}) => {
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

  await getButton(page, 'Retry').click();

  await expect(page.getByRole('listitem')).toContainText([
    'Fav book?',
    'Fav movie?',
  ]);
});

test('forgets one message', async ({page}) => {
  await page.goto('/sent');

  await getButton(page, 'Forget this message').first().click();
  await getButton(page, 'Forget message').click();
  await page.reload();

  await expect(page.getByRole('listitem')).toHaveText([/Fav movie\?/]);
});

test('forgets all messages', async ({page}) => {
  await page.goto('/sent');

  await getButton(page, 'Forget all').click();
  await getButton(page, 'Forget all messages').click();

  await expect(page.getByText('Nothing sent yet')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('forgets nothing after Cancel', async ({page}) => {
  await page.goto('/sent');

  await getButton(page, 'Forget all').click();
  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('listitem')).toHaveCount(2);
});

test('closes the confirmation on a tap outside it', async ({page}) => {
  await page.goto('/sent');
  await getButton(page, 'Forget all').click();

  await page.mouse.click(1, 1);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
