import {openSetting} from '../account/actions';
import {defineAppShots} from './harness/appShots';

const owner = {
  webSessions: [
    {browserName: 'Firefox', systemName: 'Windows'},
    {browserName: 'Samsung Internet', systemName: 'Android'},
  ],
};

function openPairing({page}) {
  return openSetting(page, 'Web pairing');
}

async function redeemCode() {
  const {
    server,
    owner: {pairingCode},
  } = window.inMemoryBackend;
  await server
    .createApiClient()
    .post('/pair/redeem', {body: {code: pairingCode.code}});
}

defineAppShots({
  code: {owner, steps: openPairing, expected: 'works once'},
  'no browsers': {steps: openPairing, expected: 'works once'},
  loading: {
    faults: {'POST /pair/code': 'hang', 'GET /pair/sessions': 'hang'},
    steps: openPairing,
    expected: 'Paired browsers',
  },
  error: {
    faults: {
      'POST /pair/code': {status: 429},
      'GET /pair/sessions': {status: 429},
    },
    steps: openPairing,
    expected: 'We couldn’t get a code',
  },
  expired: {
    owner,
    async steps({page}) {
      await openPairing({page});
      await page.getByText('works once').waitFor();
      await page.clock.fastForward('05:01');
    },
    expected: 'That code has expired',
  },
  used: {
    owner,
    async steps({page}) {
      await openPairing({page});
      await page.getByText('works once').waitFor();
      await page.evaluate(redeemCode);
    },
    expected: 'Your code was used',
  },
  offline: {
    owner,
    async steps({page, device}) {
      await page.getByRole('tab', {name: 'Settings'}).click();
      await page.getByText('2 browsers').waitFor();
      await device.setSwitches({network: 'offline'});
      await openPairing({page});
    },
    expected: 'You can pair a browser when',
  },
  revoke: {
    owner,
    async steps({page}) {
      await openPairing({page});
      await page.getByRole('button', {name: 'Revoke Firefox'}).click();
    },
    expected: 'Revoke this browser?',
  },
});
