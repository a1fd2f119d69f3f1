import {expect, test} from '../support/fixtures';
import {getButton, getField} from '../support/locators';
import {openSetting} from '../support/navigation';
import {getMessageField} from '../support/sendPage';

test.beforeEach(async ({app, owner}) => {
  await openSetting(app, 'Handle');
  await getField(app, 'Handle').fill(`${owner.handle}_new`);
  await getButton(app, 'Save').click();
  await getButton(app, 'Change handle').click();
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

  await getField(otherApp, 'Handle').fill(owner.handle);

  await expect(otherApp.getByRole('alert')).toHaveText('That handle is taken.');
});
