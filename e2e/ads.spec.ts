import {PLAY_ACCOUNT_ID_KEY} from '../dev/fakes/billing';
import {expect, test} from './support/fixtures';
import {PreviewDevice} from './support/PreviewDevice';

function getBanner(app) {
  return app.getByRole('link', {name: 'Ad · Sotto'});
}

async function openRemoveAds(app) {
  await app.getByRole('tab', {name: 'Settings'}).click();
  await app.getByRole('button', {name: 'Remove ads, '}).click();
}

async function returnToInbox(app) {
  await app.getByRole('button', {name: 'Done'}).click();
  await app.getByRole('tab', {name: 'Inbox'}).click();
  await app.getByText('No messages yet').waitFor();
}

async function purchaseAdRemoval(app) {
  await openRemoveAds(app);
  await app.getByRole('button', {name: 'Remove ads for $2.99'}).click();
  await returnToInbox(app);
}

/** Signs `targetApp` in to the Google account that made the purchase in `sourceApp`. */
async function copyPlayAccount(sourceApp, targetApp) {
  const storageKey = `sotto.device.${PLAY_ACCOUNT_ID_KEY}`;
  const playAccountId = await sourceApp.evaluate(
    key => localStorage.getItem(key),
    storageKey,
  );
  await targetApp.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [storageKey, playAccountId],
  );
  await new PreviewDevice(targetApp).setSwitches({
    ownedPurchase: 'acknowledged',
  });
}

function recordRequestUrls(page) {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  return requestUrls;
}

test('acceptance 10: the purchase removes the banner, also after reinstalling', async ({
  app,
  owner,
  openApp,
}) => {
  await expect(getBanner(app)).toBeVisible();

  await purchaseAdRemoval(app);
  await expect(getBanner(app)).toBeHidden();

  const reinstalledApp = await openApp(owner);
  await openRemoveAds(reinstalledApp);
  await expect(reinstalledApp.getByText('You’re ad-free')).toBeVisible();
  await returnToInbox(reinstalledApp);
  await expect(getBanner(reinstalledApp)).toBeHidden();
});

test('acceptance 10: Restore moves a deleted account’s purchase to a new installation', async ({
  app,
  owner,
  openApp,
  server,
}) => {
  await purchaseAdRemoval(app);
  await owner.api.delete('/account');
  const reinstalledApp = await openApp(await server.createOwner());
  await copyPlayAccount(app, reinstalledApp);
  await expect(getBanner(reinstalledApp)).toBeVisible();

  await openRemoveAds(reinstalledApp);
  await reinstalledApp.getByRole('button', {name: 'Restore purchase'}).click();
  await returnToInbox(reinstalledApp);

  await expect(getBanner(reinstalledApp)).toBeHidden();
});

test('a purchase serves one account at a time', async ({
  app,
  openApp,
  server,
}) => {
  await purchaseAdRemoval(app);
  const otherApp = await openApp(await server.createOwner());
  await copyPlayAccount(app, otherApp);

  await openRemoveAds(otherApp);
  await otherApp.getByRole('button', {name: 'Restore purchase'}).click();

  await expect(
    otherApp.getByText('This purchase belongs to another Sotto account.'),
  ).toBeVisible();
});

test('the sender pages request no ad', async ({openBrowser, owner}) => {
  const page = await openBrowser();
  const requestUrls = recordRequestUrls(page);

  await page.goto(new URL('/', owner.link).href);
  await page.goto(owner.link);
  await page.getByRole('textbox').fill('Fav movie?');
  await page.getByRole('button', {name: /^Send/}).click();
  await page.getByText('No reply yet').waitFor();

  expect(requestUrls).toContain(owner.link);
  expect(requestUrls).not.toContainEqual(expect.stringContaining('/ads/'));
});

test('the web viewer requests no ad', async ({openBrowser, owner, server}) => {
  const {code} = await owner.api.post('/pair/code');
  await server.sendMessage(owner.handle, 'Fav movie?');
  const page = await openBrowser();
  const requestUrls = recordRequestUrls(page);

  await page.goto(`${server.url}/pair`);
  await page.getByRole('textbox').fill(code);
  await page.getByText('Fav movie?').waitFor();

  expect(requestUrls).toContainEqual(expect.stringContaining('/messages'));
  expect(requestUrls).not.toContainEqual(expect.stringContaining('/ads/'));
});
