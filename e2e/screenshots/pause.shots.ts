import {openSetting} from '../support/navigation';
import {defineAppShots} from './harness/appShots';

defineAppShots({
  open: {
    steps: ({page}) => openSetting(page, 'Pause'),
    expected: 'Your link is open',
  },
  timed: {
    owner: {pauseDuration: '6h'},
    steps: ({page}) => openSetting(page, 'Pause'),
    expected: 'Paused until',
  },
  'indefinite offline': {
    owner: {pauseDuration: 'indefinite'},
    async steps({page, device}) {
      await openSetting(page, 'Pause');
      await device.setSwitches({network: 'offline'});
    },
    expected: 'You can do this',
  },
  banner: {
    owner: {pauseDuration: '6h', messages: [{text: 'Fav movie?'}]},
    expected: 'Your link is paused',
  },
  'banner offline': {
    owner: {pauseDuration: '24h', messages: [{text: 'Fav movie?'}]},
    async steps({page, device}) {
      await page.getByText('Fav movie?').waitFor();
      await device.setSwitches({network: 'offline'});
    },
    expected: 'You’re offline.',
  },
});
