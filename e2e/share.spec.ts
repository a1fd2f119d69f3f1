import {getButton} from './support/appSteps';
import {expect, test} from './support/fixtures';

test('the question that the owner saves is on their send page', async ({
  app,
  page,
  owner,
}) => {
  await app.getByRole('tab', {name: 'Share'}).click();
  await getButton(app, 'Edit question').click();
  await app
    .getByRole('textbox', {name: 'Question'})
    .fill('What should I watch next?');

  await getButton(app, 'Save').click();

  await expect(getButton(app, 'Edit question')).toBeVisible();
  await page.goto(owner.link);
  await expect(page.getByText('What should I watch next?')).toBeVisible();
});
