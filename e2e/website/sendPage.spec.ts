import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {
  addFilterTerm,
  blockNewestSender,
  listInboxTexts,
  pauseLink,
} from '../support/ownerApi';
import {disconnectRequests, failRequests} from '../support/requests';
import {createNumberedTexts} from '../support/sampleMessages';
import {
  getMessageField,
  SEND_REFUSAL,
  sendMessageInBrowser,
  submitMessage,
} from '../support/sendPage';

test('delivers a message and opens its reply page', async ({owner, sender}) => {
  await submitMessage(sender, 'Fav movie?');

  await expect(sender.getByText('No reply yet')).toBeVisible();
  expect(await listInboxTexts(owner)).toEqual(['Fav movie?']);
});

test('counts 500 emoji as 500 characters and accepts them', async ({
  sender,
}) => {
  await getMessageField(sender).fill('😀'.repeat(500));
  await expect(sender.getByText('500/500')).toBeVisible();

  await getButton(sender, 'Send').click();

  await expect(sender.getByText('No reply yet')).toBeVisible();
});

for (const [name, text, expectedError] of [
  ['501 characters', '😀'.repeat(501), 'Keep it to 500 characters or fewer.'],
  ['only invisible characters', ' \n\u200b', 'Write something first.'],
  ['a NUL character', 'hi\u0000', 'That has a character that can’t be used.'],
]) {
  test(`refuses a message with ${name}`, async ({sender}) => {
    await submitMessage(sender, text);

    await expect(sender.getByRole('alert')).toHaveText(expectedError);
  });
}

test('refuses the eleventh message in an hour', async ({
  owner,
  sender,
  server,
}) => {
  await Promise.all(
    createNumberedTexts('Question', 10).map(text =>
      server.sendMessage(owner.handle, text),
    ),
  );

  await submitMessage(sender, 'Fav movie?');

  await expect(sender.getByRole('alert')).toContainText('Try again later');
});

test('keeps the text of a filtered message', async ({owner, sender}) => {
  await addFilterTerm(owner, 'idiot');

  await submitMessage(sender, 'you idiot');

  await expect(sender.getByRole('alert')).toHaveText(SEND_REFUSAL);
  await expect(getMessageField(sender)).toHaveValue('you idiot');
});

test('refuses a blocked browser', async ({owner, page}) => {
  await sendMessageInBrowser(page, owner, 'Fav movie?');
  await blockNewestSender(owner);

  await page.goto(owner.link);
  await submitMessage(page, 'Fav book?');

  await expect(page.getByRole('alert')).toHaveText(SEND_REFUSAL);
});

test('stores one message when Send is tapped twice', async ({
  owner,
  sender,
}) => {
  await getMessageField(sender).fill('Fav movie?');

  await getButton(sender, 'Send').dblclick();
  await sender.waitForURL('**/reply/*');

  expect(await listInboxTexts(owner)).toEqual(['Fav movie?']);
});

test('keeps Send disabled while the reply page loads', async ({sender}) => {
  // Status 204 cancels the navigation, so the form stays on screen.
  await failRequests(sender, '**/reply/*', 204);
  const responsePromise = sender.waitForResponse('**/reply/*');

  await submitMessage(sender, 'Fav movie?');
  await responsePromise;

  await expect(getButton(sender, 'Send')).toBeDisabled();
});

test('stores one message after Back and Send', async ({owner, page}) => {
  await sendMessageInBrowser(page, owner, 'Fav movie?');
  const replyUrl = page.url();

  await page.goBack();
  await submitMessage(page, 'Fav movie?');

  await expect(page).toHaveURL(replyUrl);
});

test('stores a second message after Back, an edit and Send', async ({
  owner,
  page,
}) => {
  await sendMessageInBrowser(page, owner, 'Fav movie?');

  await page.goBack();
  await submitMessage(page, 'Fav book?');
  await page.waitForURL('**/reply/*');

  expect(await listInboxTexts(owner)).toEqual(['Fav book?', 'Fav movie?']);
});

test('sends the kept text after the connection returns', async ({
  owner,
  sender,
}) => {
  await disconnectRequests(sender, '**/s/*/messages');
  await submitMessage(sender, 'Fav movie?');
  await expect(sender.getByRole('alert')).toContainText(
    'We couldn’t reach Sotto.',
  );

  await sender.unrouteAll();
  await getButton(sender, 'Send').click();
  await sender.waitForURL('**/reply/*');

  expect(await listInboxTexts(owner)).toEqual(['Fav movie?']);
});

test('shows the notice when the link was paused while the form was open', async ({
  owner,
  sender,
}) => {
  await pauseLink(owner);

  await submitMessage(sender, 'Fav movie?');

  await expect(sender.getByRole('heading')).toHaveText(
    `@${owner.handle} is taking a break`,
  );
  expect(await listInboxTexts(owner)).toEqual([]);
});

test('shows the notice when the account was deleted while the form was open', async ({
  owner,
  sender,
}) => {
  await owner.api.delete('/account');

  await submitMessage(sender, 'Fav movie?');

  await expect(sender.getByRole('heading')).toHaveText(
    "This link doesn't exist",
  );
});
