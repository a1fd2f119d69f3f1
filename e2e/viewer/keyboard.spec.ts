import type {Locator} from '@playwright/test';

import {getButton, getMessageRow} from '../support/locators';
import {getCodeField} from '../support/pairPage';
import {expect, test} from './fixtures';

async function pressTabUntilFocused(target: Locator): Promise<void> {
  await target.waitFor();
  await expect(async () => {
    await target.page().keyboard.press('Tab');
    expect(await target.evaluate(element => element.matches(':focus'))).toBe(
      true,
    );
  }).toPass({intervals: [0], timeout: 10_000});
}

async function activateByKeyboard(target: Locator): Promise<void> {
  await pressTabUntilFocused(target);
  await target.page().keyboard.press('Enter');
}

test('the code field has the focus on load', async ({page}) => {
  await page.goto('/pair');

  await expect(getCodeField(page)).toBeFocused();
});

test('a focused row has an outline', async ({viewer}) => {
  const row = getMessageRow(viewer, 'Fav movie?');

  await pressTabUntilFocused(row);

  await expect(row).toHaveCSS('outline', 'rgb(0, 111, 86) solid 2px');
});

test('Tab follows the order of the rows after a message arrives', async ({
  owner,
  server,
  viewer,
}) => {
  await server.sendMessage(owner.handle, 'Best trip?');
  await pressTabUntilFocused(getMessageRow(viewer, 'Best trip?'));

  await viewer.keyboard.press('Tab');

  await expect(getMessageRow(viewer, 'Fav movie?')).toBeFocused();
});

test('a message becomes a saved sticker by keyboard alone', async ({
  viewer,
}) => {
  await activateByKeyboard(getMessageRow(viewer, 'Fav movie?'));
  await activateByKeyboard(getButton(viewer, 'Make sticker'));
  await activateByKeyboard(viewer.getByRole('radio', {name: 'Surf'}));
  await activateByKeyboard(getButton(viewer, 'Save PNG'));

  await expect(viewer.getByText('Sticker saved')).toBeVisible();
  await expect(
    viewer.getByRole('img', {name: 'Surf: Fav movie?'}),
  ).toBeInViewport();
});

test('a sheet takes the focus, and Escape returns it', async ({viewer}) => {
  const menuButton = getButton(viewer, 'Sticker text: My link');
  await activateByKeyboard(viewer.getByRole('tab', {name: 'Studio'}));
  await activateByKeyboard(menuButton);
  await expect(viewer.getByRole('radio', {name: 'My link'})).toBeFocused();

  await viewer.keyboard.press('Escape');

  await expect(viewer.getByRole('dialog')).toHaveCount(0);
  await expect(menuButton).toBeFocused();
});
