import {defineAppShots} from './harness/appShots';

const PROMPT_TITLE = 'Know when a message lands';

async function openPromptSheet({page}) {
  await page.getByRole('button', {name: 'Turn on notifications'}).click();
}

async function openSettings({page}) {
  await page.getByRole('tab', {name: 'Settings'}).click();
}

async function openOptions({page}) {
  await openSettings({page});
  await page.getByRole('button', {name: 'Notification options'}).click();
}

async function sendTestNotification({page}) {
  await openOptions({page});
  await page.getByRole('button', {name: 'Send a test notification'}).click();
}

defineAppShots({
  prompt: {
    switches: {notificationPermission: 'undetermined'},
    expected: 'Turn on notifications',
  },
  'prompt-android': {
    switches: {notificationPermission: 'undetermined'},
    steps: openPromptSheet,
    expected: PROMPT_TITLE,
  },
  'prompt-ios': {
    owner: {messages: [{text: 'Fav movie?'}]},
    switches: {notificationPermission: 'undetermined', platform: 'ios'},
    steps: openPromptSheet,
    expected: PROMPT_TITLE,
  },
  denied: {
    switches: {notificationPermission: 'denied'},
    steps: openSettings,
    expected: 'Open system settings',
  },
  android: {steps: openOptions, expected: 'Instant notifications'},
  ios: {
    switches: {platform: 'ios'},
    steps: openOptions,
    expected: 'They can be late on iPhone',
  },
  off: {
    async steps({page}) {
      await openOptions({page});
      await page
        .getByRole('switch', {name: 'Notifications', exact: true})
        .click();
    },
    expected: page => page.getByRole('switch', {checked: false}),
  },
  offline: {
    async steps({page, device}) {
      await openOptions({page});
      await device.setSwitches({network: 'offline'});
    },
    expected: /offline/i,
  },
  'test-sending': {
    switches: {push: 'hang'},
    steps: sendTestNotification,
    expected: page => page.getByRole('button', {disabled: true}),
  },
  'test-sent': {
    steps: sendTestNotification,
    expected: 'Test notification sent',
  },
  'test-failed': {
    switches: {push: 'fail'},
    steps: sendTestNotification,
    expected: /Something went wrong/,
  },
});
