import type {Page} from '@playwright/test';

import {getButton} from '../support/locators';
import {openSetting} from '../support/navigation';
import {defineAppShots} from './harness/appShots';

async function fillSetting(page: Page, name: string, text: string) {
  await openSetting(page, name);
  await page.getByRole('textbox').fill(text);
}

async function deleteAccount(page: Page) {
  await fillSetting(page, 'Delete account', 'DELETE');
  await getButton(page, 'Delete my account').click();
}

defineAppShots({
  'handle current': {
    steps: ({page}) => openSetting(page, 'Handle'),
    expected: 'That’s your current handle',
  },
  'handle taken': {
    otherOwners: [{handle: 'alex'}],
    steps: ({page}) => fillSetting(page, 'Handle', 'alex'),
    expected: 'That handle is taken.',
  },
  'handle confirmation': {
    async steps({page}) {
      await fillSetting(page, 'Handle', 'w'.repeat(20));
      await getButton(page, 'Save').click();
    },
    expected: 'stops working right away',
  },
  'deletion unconfirmed': {
    steps: ({page}) => openSetting(page, 'Delete account'),
    expected: 'This can’t be undone',
  },
  'deletion submitting': {
    faults: {'DELETE /account': 'hang'},
    steps: ({page}) => deleteAccount(page),
    expected: page => page.locator('[aria-busy=true]'),
  },
  'deletion offline': {
    async steps({page, device}) {
      await fillSetting(page, 'Delete account', 'DELETE');
      await device.setSwitches({network: 'offline'});
    },
    expected: 'when you’re back online',
  },
  'deletion done': {
    steps: ({page}) => deleteAccount(page),
    expected: 'Your account has been deleted.',
  },
});
