import {expect, test} from '../support/fixtures';
import {
  addFilterTerm,
  blockNewestSender,
  clickButton,
  disconnectRequests,
  getMessageField,
  listInboxTexts,
  pauseLink,
  sendMessage,
  submitMessage,
} from './actions';

test('delivers a message and opens its reply page', async ({sender, owner}) => {
  await submitMessage(sender, 'Fav movie?');

  await expect(sender.getByText('No reply yet')).toBeVisible();
  expect(await listInboxTexts(owner)).toEqual(['Fav movie?']);
});

test('counts 500 emoji as 500 characters and accepts them', async ({
  sender,
}) => {
  await getMessageField(sender).fill('😀'.repeat(500));
  await expect(sender.getByText('500/500')).toBeVisible();

  await clickButton(sender, 'Send');

  await expect(sender.getByText('No reply yet')).toBeVisible();
});

test('refuses 501 characters', async ({sender}) => {
  await submitMessage(sender, '😀'.repeat(501));

  await expect(sender.getByRole('alert')).toHaveText(
    'Keep it to 500 characters or fewer.',
  );
});

test('refuses invisible characters as an empty message', async ({sender}) => {
  await submitMessage(sender, ' \n\u200b');

  await expect(sender.getByRole('alert')).toHaveText('Write something first.');
});

test('keeps the text of a filtered message', async ({sender, owner}) => {
  await addFilterTerm(owner, 'idiot');

  await submitMessage(sender, 'you idiot');

  await expect(sender.getByRole('alert')).toHaveText(
    "This message can't be sent.",
  );
  await expect(getMessageField(sender)).toHaveValue('you idiot');
});

test('refuses a blocked browser', async ({page, owner}) => {
  await sendMessage(page, owner, 'Fav movie?');
  await blockNewestSender(owner);

  await page.goto(owner.link);
  await submitMessage(page, 'Fav book?');

  await expect(page.getByRole('alert')).toHaveText(
    "This message can't be sent.",
  );
});

test('stores one message when Send is tapped twice', async ({
  sender,
  owner,
}) => {
  await getMessageField(sender).fill('Fav movie?');

  await sender.getByRole('button', {name: 'Send'}).dblclick();
  await sender.waitForURL('**/reply/*');

  expect(await listInboxTexts(owner)).toEqual(['Fav movie?']);
});

test('stores one message after Back and Send', async ({page, owner}) => {
  await sendMessage(page, owner, 'Fav movie?');
  const replyUrl = page.url();

  await page.goBack();
  await submitMessage(page, 'Fav movie?');

  await expect(page).toHaveURL(replyUrl);
});

test('stores a second message after Back, an edit and Send', async ({
  page,
  owner,
}) => {
  await sendMessage(page, owner, 'Fav movie?');

  await page.goBack();
  await submitMessage(page, 'Fav book?');
  await page.waitForURL('**/reply/*');

  expect(await listInboxTexts(owner)).toEqual(['Fav book?', 'Fav movie?']);
});

test('sends the kept text after the connection returns', async ({
  sender,
  owner,
}) => {
  await disconnectRequests(sender, '**/s/*/messages');
  await submitMessage(sender, 'Fav movie?');
  await expect(sender.getByRole('alert')).toContainText(
    'We couldn’t reach Sotto.',
  );

  await sender.unrouteAll();
  await clickButton(sender, 'Send');
  await sender.waitForURL('**/reply/*');

  expect(await listInboxTexts(owner)).toEqual(['Fav movie?']);
});

test('shows the notice when the link was paused while the form was open', async ({
  sender,
  owner,
}) => {
  await pauseLink(owner);

  await submitMessage(sender, 'Fav movie?');

  await expect(sender.getByRole('heading')).toHaveText(
    `@${owner.handle} is taking a break`,
  );
  expect(await listInboxTexts(owner)).toEqual([]);
});

test('shows the notice when the account was deleted while the form was open', async ({
  sender,
  owner,
}) => {
  await owner.api.delete('/account');

  await submitMessage(sender, 'Fav movie?');

  await expect(sender.getByRole('heading')).toHaveText(
    "This link doesn't exist",
  );
});

test('offers a 1200×630 image for link previews', async ({sender}) => {
  const imageSize = await sender
    .locator('meta[property="og:image"]')
    .evaluate(async (meta: HTMLMetaElement) => {
      const response = await fetch(meta.content);
      const {width, height} = await createImageBitmap(await response.blob());
      return {width, height};
    });

  expect(imageSize).toEqual({width: 1200, height: 630});
});
