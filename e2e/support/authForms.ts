import type {Page} from '@playwright/test';

import {getButton, getField} from './locators';

export async function fillCredentials(
  page: Page,
  email: string,
  password: string,
): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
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
