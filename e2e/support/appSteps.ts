import type {Locator, Page} from '@playwright/test';

const LONG_PRESS_MS = 700;

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getMessageRow(app: Page, text: string): Locator {
  return app.getByRole('button', {name: `${text}, `});
}

export async function longPressMessageRow(
  app: Page,
  text: string,
): Promise<void> {
  await getMessageRow(app, text).click({delay: LONG_PRESS_MS});
}

export async function fillCredentials(
  app: Page,
  email: string,
  password: string,
): Promise<void> {
  await app.getByRole('textbox', {name: 'Email'}).fill(email);
  await app.getByRole('textbox', {name: 'password'}).fill(password);
}

export async function submitSignUpForm(
  app: Page,
  email: string,
): Promise<void> {
  await getButton(app, 'Get my link').click();
  await fillCredentials(app, email, 'correct horse battery');
  await app.getByRole('checkbox').click();
  await getButton(app, 'Continue').click();
}

export async function signIn(
  app: Page,
  email: string,
  password: string,
): Promise<void> {
  await getButton(app, 'Sign in').click();
  await fillCredentials(app, email, password);
  await getButton(app, 'Sign in').click();
}

export async function sendReply(app: Page, text: string): Promise<void> {
  await app.getByRole('textbox', {name: 'Your reply'}).fill(text);
  await getButton(app, 'Send').click();
}
