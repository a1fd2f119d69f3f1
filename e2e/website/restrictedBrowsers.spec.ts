import {confirmDeletion, signInForDeletion} from '../support/deletionPage';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {listInboxTexts, replyToNewestMessage} from '../support/ownerApi';
import {getMessageField, sendMessageInBrowser} from '../support/sendPage';
import {removeLocalStorage} from '../support/webStorage';

test('sends when localStorage is null', async ({owner, page}) => {
  await removeLocalStorage(page);

  await sendMessageInBrowser(page, owner, 'Fav movie?');

  await expect(page.getByText('It isn’t saved in this browser')).toBeVisible();
});

test('sends when localStorage throws', async ({owner, page}) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );

  await sendMessageInBrowser(page, owner, 'Fav movie?');

  await expect(page.getByText('It isn’t saved in this browser')).toBeVisible();
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('sends a message and reads its reply', async ({owner, page}) => {
    await sendMessageInBrowser(page, owner, 'Fav movie?');
    await replyToNewestMessage(owner, 'Dune');

    await page.getByRole('link', {name: 'Check for a reply'}).click();

    await expect(page.getByText('Dune')).toBeVisible();
  });

  test('accepts 500 characters whose line break is sent as CRLF', async ({
    owner,
    page,
  }) => {
    const text = `${'a'.repeat(498)}\na`;

    await sendMessageInBrowser(page, owner, text);

    expect(await listInboxTexts(owner)).toEqual([text]);
  });

  test('adds a prompt below typed text', async ({owner, page}) => {
    await page.goto(owner.link);
    await getMessageField(page).fill('Hi Sam!');

    await getButton(page, 'Give me an idea').click();

    await expect(getMessageField(page)).toHaveValue(/^Hi Sam!\n.+/);
  });

  test('explains why the sent list is missing', async ({page}) => {
    await page.goto('/sent');

    await expect(
      page.getByRole('heading', {name: 'This browser can’t keep a list'}),
    ).toBeVisible();
  });

  test('deletes an account', async ({owner, page}) => {
    await signInForDeletion(page, owner);

    await confirmDeletion(page);

    await expect(page.getByRole('heading', {level: 1})).toHaveText(
      'Your account is deleted',
    );
    expect((await page.request.get(owner.link)).status()).toBe(404);
  });
});
