import type {Page} from '@playwright/test';

import {fillCredentials} from './authForms';
import type {Owner} from './DevelopmentServer';
import {getButton, getField} from './locators';

export async function signInForDeletion(
  page: Page,
  {email, password}: Pick<Owner, 'email' | 'password'>,
): Promise<void> {
  await page.goto('/delete-account');
  await fillCredentials(page, email, password);
  await getButton(page, 'Sign in').click();
}

export async function confirmDeletion(
  page: Page,
  confirmation = 'DELETE',
): Promise<void> {
  await getField(page, 'Type DELETE to confirm').fill(confirmation);
  await getButton(page, 'Delete account').click();
}
