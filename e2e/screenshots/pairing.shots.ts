import type {Page} from '@playwright/test';

import {getButton} from '../support/locators';
import {openSetting, openTab} from '../support/navigation';
import {defineAppShots} from './harness/appShots';

const OWNER = {
  webSessions: [
    {browserName: 'Firefox', systemName: 'Windows'},
    {browserName: 'Samsung Internet', systemName: 'Android'},
  ],
};

function openPairing(page: Page) {
  return openSetting(page, 'Web pairing');
}

defineAppShots({
  code: {
    owner: OWNER,
    steps: ({page}) => openPairing(page),
    expected: 'works once',
  },
  'no browsers': {steps: ({page}) => openPairing(page), expected: 'works once'},
  loading: {
    faults: {'POST /pair/code': 'hang', 'GET /pair/sessions': 'hang'},
    steps: ({page}) => openPairing(page),
    expected: 'Paired browsers',
  },
  error: {
    faults: {
      'POST /pair/code': {status: 429},
      'GET /pair/sessions': {status: 429},
    },
    steps: ({page}) => openPairing(page),
    expected: 'We couldn’t get a code',
  },
  expired: {
    owner: OWNER,
    async steps({page}) {
      await openPairing(page);
      await page.getByText('works once').waitFor();
      await page.clock.fastForward('05:01');
    },
    expected: 'That code has expired',
  },
  used: {
    owner: OWNER,
    async steps({page, server}) {
      await openPairing(page);
      await page.getByText('works once').waitFor();
      await server.redeemPairingCode();
    },
    expected: 'Your code was used',
  },
  offline: {
    owner: OWNER,
    async steps({page, device}) {
      await openTab(page, 'Settings');
      await page.getByText('2 browsers').waitFor();
      await device.setSwitches({network: 'offline'});
      await openPairing(page);
    },
    expected: 'You can pair a browser when',
  },
  revoke: {
    owner: OWNER,
    async steps({page}) {
      await openPairing(page);
      await getButton(page, /^Revoke Firefox/).click();
    },
    expected: 'Revoke this browser?',
  },
});
