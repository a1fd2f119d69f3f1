import {expect, test} from '../support/fixtures';
import {
  clickButton,
  confirmDeletion,
  getMessageField,
  removeLocalStorage,
  replyToNewestMessage,
  sendMessage,
  signInForDeletion,
} from './actions';

test('sends when localStorage is null', async ({page, owner}) => {
  await removeLocalStorage(page);

  await sendMessage(page, owner, 'Fav movie?');

  await expect(page.getByText('It isn’t saved in this browser')).toBeVisible();
});

test('sends when localStorage throws', async ({page, owner}) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );

  await sendMessage(page, owner, 'Fav movie?');

  await expect(page.getByText('It isn’t saved in this browser')).toBeVisible();
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('sends a message and reads its reply', async ({page, owner}) => {
    await sendMessage(page, owner, 'Fav movie?');
    await replyToNewestMessage(owner, 'Dune');

    await page.getByRole('link', {name: 'Check for a reply'}).click();

    await expect(page.getByText('Dune')).toBeVisible();
  });

  test('adds a prompt below typed text', async ({page, owner}) => {
    await page.goto(owner.link);
    await getMessageField(page).fill('Hi Sam!');

    await clickButton(page, 'Give me an idea');

    await expect(getMessageField(page)).toHaveValue(/^Hi Sam!\n.+/);
  });

  test('explains why the sent list is missing', async ({page}) => {
    await page.goto('/sent');

    await expect(
      page.getByRole('heading', {name: 'This browser can’t keep a list'}),
    ).toBeVisible();
  });

  test('deletes an account', async ({page, owner}) => {
    await signInForDeletion(page, owner);

    await confirmDeletion(page);

    await expect(page.getByRole('heading', {level: 1})).toHaveText(
      'Your account is deleted',
    );
    expect((await page.request.get(owner.link)).status()).toBe(404);
  });
});
