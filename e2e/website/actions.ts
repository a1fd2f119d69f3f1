import type {Locator, Page} from '@playwright/test';

import type {Owner} from '../support/DevelopmentServer';

export function getMessageField(page: Page): Locator {
  return page.getByRole('textbox', {name: 'Your message'});
}

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

export async function submitMessage(page: Page, text: string): Promise<void> {
  await getMessageField(page).fill(text);
  await clickButton(page, 'Send');
}

/** Sends `text` from `owner`'s link, and waits for the reply page. */
export async function sendMessage(
  page: Page,
  owner: Owner,
  text: string,
): Promise<void> {
  await page.goto(owner.link);
  await submitMessage(page, text);
  await page.waitForURL('**/reply/*');
}

export async function listInboxTexts(owner: Owner): Promise<string[]> {
  const {items} = await owner.api.get('/messages');
  return items.map(message => message.text);
}

async function getNewestMessageId(owner: Owner): Promise<string> {
  const {items} = await owner.api.get('/messages');
  return items[0]!.id;
}

export async function replyToNewestMessage(
  owner: Owner,
  text: string,
): Promise<void> {
  const id = await getNewestMessageId(owner);
  await owner.api.post('/messages/{id}/reply', {path: {id}, body: {text}});
}

export async function deleteNewestMessage(owner: Owner): Promise<void> {
  const id = await getNewestMessageId(owner);
  await owner.api.delete('/messages/{id}', {path: {id}});
}

export async function blockNewestSender(owner: Owner): Promise<void> {
  const id = await getNewestMessageId(owner);
  await owner.api.post('/messages/{id}/block', {path: {id}});
}

export async function pauseLink(owner: Owner): Promise<void> {
  await owner.api.put('/account/pause', {body: {duration: '1h'}});
}

export async function addFilterTerm(owner: Owner, term: string): Promise<void> {
  await owner.api.post('/filter-terms', {body: {term}});
}

export async function signInForDeletion(
  page: Page,
  {email, password}: Pick<Owner, 'email' | 'password'>,
): Promise<void> {
  await page.goto('/delete-account');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await clickButton(page, 'Sign in');
}

export async function confirmDeletion(
  page: Page,
  confirmation = 'DELETE',
): Promise<void> {
  await page.getByLabel('Type DELETE to confirm').fill(confirmation);
  await clickButton(page, 'Delete account');
}

export async function removeLocalStorage(page: Page): Promise<void> {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {value: null}),
  );
}

// `context.setOffline` would also fail the favicon requests that follow the load event.
export async function disconnectRequests(
  page: Page,
  urlPattern: string,
): Promise<void> {
  await page.route(urlPattern, route => route.abort('internetdisconnected'));
}
