import type {Page} from '@playwright/test';

import {getButton, getMessageRow} from '../support/locators';
import {openSetting} from '../support/navigation';
import {enterPairingCode, getCodeField, pairBrowser} from '../support/pairPage';
import {removeLocalStorage} from '../support/webStorage';
import {expect, test} from './fixtures';

const CODE_REFUSAL =
  'That code is wrong or has expired. Get a new one in the app.';

async function readPairingCode(app: Page): Promise<string> {
  await openSetting(app, 'Web pairing');
  return app.getByRole('img', {name: 'Pairing code'}).innerText();
}

test('acceptance 9: a paired browser shows the inbox, and its reply is refused', async ({
  app,
  messageId,
  page,
}) => {
  await enterPairingCode(page, await readPairingCode(app));
  await expect(getMessageRow(page, 'Fav movie?')).toBeVisible();

  const token = await page.evaluate(() =>
    sessionStorage.getItem('sotto.session.token'),
  );
  const response = await page.request.post(`/messages/${messageId}/reply`, {
    headers: {Authorization: `Bearer ${token}`},
    data: {text: 'Dune'},
  });

  expect(response.status()).toBe(403);
  expect(await response.json()).toMatchObject({code: 'read_only_session'});
});

test('the phone lists a browser as soon as it redeems the code', async ({
  app,
  page,
}) => {
  await enterPairingCode(page, await readPairingCode(app));

  await expect(getButton(app, /^Revoke .*Chrome/)).toBeVisible();
  await expect(app.getByText('Your code was used')).toBeVisible();
});

test('a pasted code is accepted in lower case and with a dash', async ({
  owner,
  page,
}) => {
  const {code} = await owner.api.post('/pair/code');
  await page.goto('/pair');
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase(),
  );

  await getCodeField(page).press('ControlOrMeta+V');

  await expect(page.getByText(`@${owner.handle} · view only`)).toBeVisible();
});

test('an incomplete code asks for all its characters', async ({page}) => {
  await enterPairingCode(page, 'K7M');

  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toHaveText('Enter all 6 characters.');
});

test('typing after a refusal replaces the wrong code', async ({
  owner,
  page,
}) => {
  const {code} = await owner.api.post('/pair/code');
  await enterPairingCode(page, '000000');
  await expect(page.getByRole('alert')).toHaveText(CODE_REFUSAL);

  await page.keyboard.type(code);

  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('an offline browser keeps the code until it can be submitted', async ({
  context,
  owner,
  page,
}) => {
  const {code} = await owner.api.post('/pair/code');
  await enterPairingCode(page, '');
  await context.setOffline(true);
  await expect(getButton(page, 'Open my inbox')).toBeDisabled();
  await getCodeField(page).fill(code);

  await context.setOffline(false);
  await getButton(page, 'Open my inbox').click();

  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('a browser that blocks site data can pair', async ({owner, page}) => {
  await removeLocalStorage(page);
  await page.addInitScript(() =>
    Object.defineProperty(window, 'sessionStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );

  await pairBrowser(page, owner);

  await expect(page.getByText('No messages yet')).toBeVisible();
});
