import type {Page} from '@playwright/test';

import {getButton} from '../support/locators';
import {openSetting, openTab} from '../support/navigation';
import {defineAppShots} from './harness/appShots';

const PROMPT_TITLE = 'Know when a message lands';

async function openPromptSheet(page: Page) {
  await getButton(page, 'Turn on notifications').click();
}

async function openOptions(page: Page) {
  await openSetting(page, 'Notification options');
}

async function sendTestNotification(page: Page) {
  await openOptions(page);
  await getButton(page, 'Send a test notification').click();
}

defineAppShots({
  prompt: {
    switches: {notificationPermission: 'undetermined'},
    expected: 'Turn on notifications',
  },
  'prompt android': {
    switches: {notificationPermission: 'undetermined'},
    steps: ({page}) => openPromptSheet(page),
    expected: PROMPT_TITLE,
  },
  'prompt ios': {
    owner: {messages: [{text: 'Fav movie?'}]},
    switches: {notificationPermission: 'undetermined', platform: 'ios'},
    steps: ({page}) => openPromptSheet(page),
    expected: PROMPT_TITLE,
  },
  denied: {
    switches: {notificationPermission: 'denied'},
    steps: ({page}) => openTab(page, 'Settings'),
    expected: 'Open system settings',
    isScrolled: true,
  },
  android: {
    steps: ({page}) => openOptions(page),
    expected: 'Instant notifications',
  },
  ios: {
    switches: {platform: 'ios'},
    steps: ({page}) => openOptions(page),
    expected: 'iPhone can deliver them late',
  },
  off: {
    async steps({page}) {
      await openOptions(page);
      await page
        .getByRole('switch', {name: 'Notifications', exact: true})
        .click();
    },
    expected: page => page.getByRole('switch', {checked: false}),
  },
  offline: {
    async steps({page, device}) {
      await openOptions(page);
      await device.setSwitches({network: 'offline'});
    },
    expected: /offline/i,
  },
  'test sending': {
    switches: {push: 'hang'},
    steps: ({page}) => sendTestNotification(page),
    expected: page => page.getByRole('button', {disabled: true}),
  },
  'test sent': {
    steps: ({page}) => sendTestNotification(page),
    expected: 'Test notification sent',
  },
  'test failed': {
    switches: {push: 'fail'},
    steps: ({page}) => sendTestNotification(page),
    expected: /Something went wrong/,
  },
});
