import {PLAY_ACCOUNT_ID_KEY} from '../../dev/fakes/billing';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {openSetting, openTab} from '../support/navigation';
import {PreviewDevice} from '../support/PreviewDevice';

// The comma excludes the banner's own Remove ads button.
const REMOVE_ADS_ROW = 'Remove ads, ';

function getBanner(app) {
  return app.getByRole('link', {name: 'Ad · Sotto'});
}

async function returnToInbox(app) {
  await getButton(app, 'Done').click();
  await openTab(app, 'Inbox');
  await app.getByText('No messages yet').waitFor();
}

async function purchaseAdRemoval(app) {
  await openSetting(app, REMOVE_ADS_ROW);
  await getButton(app, 'Remove ads for $2.99').click();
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

test('acceptance 10: the purchase removes the banner, also after reinstalling', async ({
  app,
  openApp,
  owner,
}) => {
  await expect(getBanner(app)).toBeVisible();

  await purchaseAdRemoval(app);
  await expect(getBanner(app)).toBeHidden();

  const reinstalledApp = await openApp(owner);
  await openSetting(reinstalledApp, REMOVE_ADS_ROW);
  await expect(reinstalledApp.getByText('You’re ad-free')).toBeVisible();
  await returnToInbox(reinstalledApp);
  await expect(getBanner(reinstalledApp)).toBeHidden();
  // The banner is also hidden while an ad is loading.
  const {adRequests} = await new PreviewDevice(reinstalledApp).getRecords();
  expect(adRequests).toEqual([]);
});

test('acceptance 10: Restore moves a deleted account’s purchase to a new installation', async ({
  app,
  openApp,
  owner,
  server,
}) => {
  await purchaseAdRemoval(app);
  await owner.api.delete('/account');
  const reinstalledApp = await openApp(await server.createOwner());
  await copyPlayAccount(app, reinstalledApp);
  await expect(getBanner(reinstalledApp)).toBeVisible();

  await openSetting(reinstalledApp, REMOVE_ADS_ROW);
  await getButton(reinstalledApp, 'Restore purchase').click();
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

  await openSetting(otherApp, REMOVE_ADS_ROW);
  await getButton(otherApp, 'Restore purchase').click();

  await expect(
    otherApp.getByText('This purchase belongs to another Sotto account.'),
  ).toBeVisible();
});
