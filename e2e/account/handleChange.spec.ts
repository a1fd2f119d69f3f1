import {expect, test} from '../support/fixtures';
import {clickButton, getMessageField} from '../website/actions';
import {openSetting} from './actions';

test.beforeEach(async ({app, owner}) => {
  await openSetting(app, 'Handle');
  await app.getByRole('textbox').fill(`${owner.handle}_new`);
  await clickButton(app, 'Save');
  await clickButton(app, 'Change handle');
  await expect(app.getByText('Handle changed')).toBeVisible();
});

test('the new link shows the form', async ({owner, page}) => {
  await page.goto(`${owner.link}_new`);

  await expect(getMessageField(page)).toBeVisible();
});

test('the old link stops working', async ({owner, page}) => {
  await page.goto(owner.link);

  await expect(page.getByRole('heading')).toHaveText("This link doesn't exist");
});

test('another owner cannot claim the old handle', async ({
  openApp,
  owner,
  server,
}) => {
  const otherApp = await openApp(await server.createOwner());
  await openSetting(otherApp, 'Handle');

  await otherApp.getByRole('textbox').fill(owner.handle);

  await expect(otherApp.getByRole('alert')).toHaveText('That handle is taken.');
});
