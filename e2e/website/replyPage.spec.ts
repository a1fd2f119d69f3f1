import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {
  deleteNewestMessage,
  replyToNewestMessage,
  setHeadline,
} from '../support/ownerApi';
import {disconnectRequests} from '../support/requests';
import {sendMessageInBrowser} from '../support/sendPage';
import {removeClipboard} from './clipboard';

test.beforeEach(({owner, page}) =>
  sendMessageInBrowser(page, owner, 'Fav movie?'),
);

test('shows the reply when it arrives', async ({owner, page}) => {
  await replyToNewestMessage(owner, 'Dune');

  await expect(page.getByText('Dune')).toBeVisible();
  await expect(page.getByText('No reply yet')).toBeHidden();
});

test('shows markup in an arriving reply as typed', async ({owner, page}) => {
  await replyToNewestMessage(owner, '<b>Dune</b> {{7*7}} $t(key)');

  await expect(page.getByText('<b>Dune</b> {{7*7}} $t(key)')).toBeVisible();
});

test('shows an edit of the reply', async ({owner, page}) => {
  await replyToNewestMessage(owner, 'Dune');
  await page.reload();

  await replyToNewestMessage(owner, 'Arrival');

  await expect(page.getByText('Arrival')).toBeVisible();
});

test('shows the notice when the message is deleted', async ({owner, page}) => {
  await deleteNewestMessage(owner);

  await expect(page.getByRole('heading', {level: 1})).toHaveText(
    'This conversation no longer exists',
  );
});

test('omits the owner’s question', async ({owner, page}) => {
  await setHeadline(owner, 'Roast my playlist');

  await page.reload();

  await expect(page.getByText('Fav movie?')).toBeVisible();
  expect(await page.content()).not.toContain('Roast my playlist');
});

test('shows a missed reply after reconnecting', async ({owner, page}) => {
  const connectionWarning = page.getByText('We can’t reach Sotto right now.');
  await disconnectRequests(page, '**/conversation');
  await expect(connectionWarning).toBeVisible();
  await replyToNewestMessage(owner, 'Dune');

  await page.unrouteAll();

  await expect(page.getByText('Dune')).toBeVisible();
  await expect(connectionWarning).toBeHidden();
});

test('is saved only in the browser that sent the message', async ({
  openBrowser,
  page,
}) => {
  const otherPage = await openBrowser();

  await otherPage.goto(page.url());

  await expect(page.getByText('It’s saved in this browser.')).toBeVisible();
  await expect(
    otherPage.getByText('It isn’t saved in this browser'),
  ).toBeVisible();
});

test('copies the private link', async ({page}) => {
  await getButton(page, 'Copy private link').click();

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    page.url(),
  );
});

test('shows the private link when the clipboard is unavailable', async ({
  page,
}) => {
  await removeClipboard(page);
  await page.reload();

  await getButton(page, 'Copy private link').click();

  await expect(page.getByRole('textbox')).toHaveValue(page.url());
});
