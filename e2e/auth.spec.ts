import {fillCredentials, getButton, signIn} from './support/appSteps';
import {expect, test} from './support/fixtures';

test('signs in with an e-mail address as it was typed', async ({
  openApp,
  owner,
}) => {
  const app = await openApp();

  await signIn(app, ` ${owner.email.toUpperCase()} `, owner.password);

  await expect(app.getByText('No messages yet')).toBeVisible();
});

test('a password reset signs this phone in and the other phones out', async ({
  app,
  openApp,
  owner,
  server,
}) => {
  await expect(app.getByText('No messages yet')).toBeVisible();
  const secondApp = await openApp();
  await getButton(secondApp, 'Sign in').click();
  await getButton(secondApp, 'Forgot your password?').click();
  await fillCredentials(secondApp, owner.email, 'a brand new password');
  await getButton(secondApp, 'Send code').click();
  await expect(secondApp.getByText('Check your email')).toBeVisible();

  await secondApp
    .getByRole('textbox', {name: 'Code'})
    .fill(await server.readMailedCode(owner.email));

  await expect(secondApp.getByText('No messages yet')).toBeVisible();
  await expect(getButton(app, 'Get my link')).toBeVisible();
});

test('a session that ended while the app was closed returns to Welcome', async ({
  openApp,
  owner,
}) => {
  await owner.api.post('/auth/signout');

  const app = await openApp(owner);

  await expect(getButton(app, 'Get my link')).toBeVisible();
});
