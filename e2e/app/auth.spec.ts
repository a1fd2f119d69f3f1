import {fillCredentials, signIn, submitSignUpForm} from '../support/authForms';
import {expect, test} from '../support/fixtures';
import {getButton, getField} from '../support/locators';
import {openTab} from '../support/navigation';

async function enterMailedCode(app, server, email) {
  await expect(app.getByText('Check your email')).toBeVisible();
  await getField(app, 'Code').fill(await server.readMailedCode(email));
}

async function resetPassword(app, server, email) {
  await getButton(app, 'Sign in').click();
  await getButton(app, 'Forgot your password?').click();
  await fillCredentials(app, email, 'a brand new password');
  await getButton(app, 'Send code').click();
  await enterMailedCode(app, server, email);
}

test('acceptance 1: a new user claims a handle and gets an empty inbox and a link', async ({
  openApp,
  server,
}) => {
  const app = await openApp();
  await submitSignUpForm(app, 'sam@example.com');
  await enterMailedCode(app, server, 'sam@example.com');

  await getField(app, 'Handle').fill('sam_q');
  await getButton(app, 'Save').click();

  await expect(app.getByText('No messages yet')).toBeVisible();
  await openTab(app, 'Share');
  await expect(app.getByText(/\/sam_q$/)).toBeVisible();
});

test('sign-in ignores the case and padding of the address', async ({
  openApp,
  owner,
}) => {
  const app = await openApp();

  await signIn(app, ` ${owner.email.toUpperCase()} `, owner.password);

  await expect(app.getByText('No messages yet')).toBeVisible();
});

test('a password reset signs this phone in', async ({
  openApp,
  owner,
  server,
}) => {
  const app = await openApp();

  await resetPassword(app, server, owner.email);

  await expect(app.getByText('No messages yet')).toBeVisible();
});

test('a password reset signs the other phones out', async ({
  app,
  openApp,
  owner,
  server,
}) => {
  await expect(app.getByText('No messages yet')).toBeVisible();

  await resetPassword(await openApp(), server, owner.email);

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
