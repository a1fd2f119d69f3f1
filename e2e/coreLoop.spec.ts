import {
  getButton,
  getMessageRow,
  sendReply,
  submitSignUpForm,
} from './support/appSteps';
import {expect, test} from './support/fixtures';

test('acceptance 1: a new user claims a handle and gets an empty inbox and a link', async ({
  openApp,
  server,
}) => {
  const app = await openApp();
  await submitSignUpForm(app, 'sam@example.com');
  await expect(app.getByText('Check your email')).toBeVisible();
  await app
    .getByRole('textbox', {name: 'Code'})
    .fill(await server.readMailedCode('sam@example.com'));

  await app.getByRole('textbox', {name: 'Handle'}).fill('sam_q');
  await getButton(app, 'Save').click();

  await expect(app.getByText('No messages yet')).toBeVisible();
  await app.getByRole('tab', {name: 'Share'}).click();
  await expect(app.getByText(/\/sam_q$/)).toBeVisible();
});

test('acceptance 5: the sender reads the reply, and neither side learns of the other', async ({
  app,
  sender,
  owner,
}) => {
  await sender.getByRole('textbox').fill('Fav movie?');
  await getButton(sender, 'Send').click();
  await sender.waitForURL('**/reply/*');
  const replyToken = sender.url().match(/\/reply\/(\w+)/)[1];
  await getMessageRow(app, 'Fav movie?').click();

  await sendReply(app, 'Dune');

  await expect(sender.getByText('Dune')).toBeVisible();
  expect(await sender.content()).not.toContain(owner.handle);
  expect(await app.content()).not.toContain(replyToken);
  const {items} = await owner.api.get('/messages');
  expect(Object.keys(items[0]).sort()).toEqual([
    'createdAt',
    'id',
    'read',
    'reply',
    'text',
  ]);
});

test.describe('an answered message', () => {
  test.beforeEach(async ({app, page, owner, server}) => {
    const replyToken = await server.sendMessage(owner.handle, 'Fav movie?');
    await getMessageRow(app, 'Fav movie?').click();
    await sendReply(app, 'Dune');
    await expect(getButton(app, 'Edit reply')).toBeVisible();
    await page.goto(`/reply/${replyToken}`);
  });

  test('shows an edited reply to the sender', async ({app, page}) => {
    await getButton(app, 'Edit reply').click();

    await sendReply(app, 'Arrival');

    await expect(page.getByText('Arrival')).toBeVisible();
  });

  test('shows "No reply yet" after the reply is deleted', async ({
    app,
    page,
  }) => {
    await getButton(app, 'Edit reply').click();
    await getButton(app, 'Delete reply').click();

    await app
      .getByRole('dialog')
      .getByRole('button', {name: 'Delete reply'})
      .click();

    await expect(page.getByText('No reply yet')).toBeVisible();
  });

  test('no longer exists for the sender after it is deleted', async ({
    app,
    page,
  }) => {
    await getButton(app, 'Delete').click();

    await getButton(app, 'Delete message').click();

    await expect(app.getByText('No messages yet')).toBeVisible();
    await expect(
      page.getByText('This conversation no longer exists'),
    ).toBeVisible();
  });
});
