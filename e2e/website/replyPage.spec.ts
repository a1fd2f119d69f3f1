import {expect, test} from '../support/fixtures';
import {
  clickButton,
  deleteNewestMessage,
  disconnectRequests,
  replyToNewestMessage,
  sendMessage,
} from './actions';

test.beforeEach(({page, owner}) => sendMessage(page, owner, 'Fav movie?'));

test('shows the reply when it arrives', async ({page, owner}) => {
  await replyToNewestMessage(owner, 'Dune');

  await expect(page.getByText('Dune')).toBeVisible();
  await expect(page.getByText('No reply yet')).toBeHidden();
});

test('shows markup in an arriving reply as typed', async ({page, owner}) => {
  await replyToNewestMessage(owner, '<b>Dune</b> {{7*7}} $t(key)');

  await expect(page.getByText('<b>Dune</b> {{7*7}} $t(key)')).toBeVisible();
});

test('shows an edit of the reply', async ({page, owner}) => {
  await replyToNewestMessage(owner, 'Dune');
  await page.reload();

  await replyToNewestMessage(owner, 'Arrival');

  await expect(page.getByText('Arrival')).toBeVisible();
});

test('shows the notice when the message is deleted', async ({page, owner}) => {
  await deleteNewestMessage(owner);

  await expect(page.getByRole('heading', {level: 1})).toHaveText(
    'This conversation no longer exists',
  );
});

test('catches up after a lost connection', async ({page, owner}) => {
  const connectionWarning = page.getByText('We can’t reach Sotto right now.');
  await disconnectRequests(page, '**/conversation');
  await expect(connectionWarning).toBeVisible();
  await replyToNewestMessage(owner, 'Dune');

  await page.unrouteAll();

  await expect(page.getByText('Dune')).toBeVisible();
  await expect(connectionWarning).toBeHidden();
});

test('is saved only in the browser that sent the message', async ({
  page,
  openBrowser,
}) => {
  const otherPage = await openBrowser();

  await otherPage.goto(page.url());

  await expect(page.getByText('It’s saved in this browser.')).toBeVisible();
  await expect(
    otherPage.getByText('It isn’t saved in this browser'),
  ).toBeVisible();
});

test('copies the private link', async ({page}) => {
  await clickButton(page, 'Copy private link');

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    page.url(),
  );
});

test('shows the private link when the clipboard is unavailable', async ({
  page,
}) => {
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'clipboard', {value: undefined});
  });

  await clickButton(page, 'Copy private link');

  await expect(page.getByRole('textbox')).toHaveValue(page.url());
});
