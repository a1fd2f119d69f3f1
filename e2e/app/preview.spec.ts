import accounts from '../../dev/accounts.json';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';

test('a phone-sized window shows the app without the panel', async ({app}) => {
  await expect(app.getByText('No messages yet')).toBeVisible();
  await expect(app.getByRole('heading', {name: 'Test logins'})).toBeHidden();
});

test.describe('the panel of a wide window', () => {
  test.use({viewport: {width: 1280, height: 800}});

  test('signs in with a test login', async ({openApp}) => {
    const app = await openApp();

    await getButton(app, `Sign in as ${accounts[0].email}`).click();

    await expect(
      app.frameLocator('iframe').getByRole('heading', {name: 'Inbox'}),
    ).toBeVisible();
  });

  test('links to the owner’s send page', async ({app, owner}) => {
    await expect(
      app.getByRole('link', {name: 'Open as sender'}),
    ).toHaveAttribute('href', owner.link);
  });

  test('shows a mailed code', async ({app, owner, server}) => {
    await owner.api.post('/auth/code', {body: {email: owner.email}});

    const code = await server.readMailedCode(owner.email);
    await expect(app.getByRole('group').first()).toContainText(code);
  });

  test('takes the app offline', async ({app}) => {
    const phone = app.frameLocator('iframe');
    await expect(phone.getByText('No messages yet')).toBeVisible();

    await app.getByLabel('Network').selectOption('offline');

    await expect(phone.getByText('You’re offline.')).toBeVisible();
  });
});
