import {defineAppShots} from './harness/appShots';

const owner = {streakDays: 4, streakFreezes: 1};

function openSheet({page}) {
  return page.getByRole('button', {name: 'streak'}).click();
}

defineAppShots({
  'no streak': {steps: openSheet, expected: 'to start one'},
  'reply due': {owner, steps: openSheet, expected: 'today to make it 5'},
  'replied with two freezes': {
    owner: {streakDays: 365, streakFreezes: 2, hasRepliedToday: true},
    steps: openSheet,
    expected: 'as many as you can hold',
  },
  'ad loading': {
    owner,
    faults: {'GET /ads/video': 'hang'},
    steps: openSheet,
    expected: 'Watch a short ad',
  },
  'no ad': {
    owner,
    switches: {ad: 'none'},
    steps: openSheet,
    expected: 'No ad right now',
  },
  offline: {
    owner,
    async steps({page, device}) {
      await openSheet({page});
      await device.setSwitches({network: 'offline'});
    },
    expected: 'You can watch when',
  },
  'ads removed': {
    owner: {...owner, adsRemoved: true},
    steps: openSheet,
    expected: 'You removed ads',
  },
  ios: {
    owner: {streakDays: 4},
    switches: {platform: 'ios'},
    steps: openSheet,
    expected: 'One reply a day',
  },
});
