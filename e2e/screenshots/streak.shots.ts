import type {Page} from '@playwright/test';

import {getButton} from '../support/locators';
import {defineAppShots} from './harness/appShots';

const OWNER = {streakDays: 4, streakFreezes: 1};

function openStreakSheet(page: Page) {
  return getButton(page, /streak/).click();
}

defineAppShots({
  'no streak': {
    steps: ({page}) => openStreakSheet(page),
    expected: 'to start one',
  },
  'reply due': {
    owner: OWNER,
    steps: ({page}) => openStreakSheet(page),
    expected: 'today to make it 5',
  },
  'replied with two freezes': {
    owner: {streakDays: 365, streakFreezes: 2, hasRepliedToday: true},
    steps: ({page}) => openStreakSheet(page),
    expected: 'as many as you can hold',
  },
  'ad loading': {
    owner: OWNER,
    faults: {'GET /ads/video': 'hang'},
    steps: ({page}) => openStreakSheet(page),
    expected: 'Watch a short ad',
  },
  'no ad': {
    owner: OWNER,
    switches: {ad: 'none'},
    steps: ({page}) => openStreakSheet(page),
    expected: 'No ad right now',
  },
  offline: {
    owner: OWNER,
    async steps({page, device}) {
      await openStreakSheet(page);
      await device.setSwitches({network: 'offline'});
    },
    expected: 'You can watch when',
  },
  'ads removed': {
    owner: {...OWNER, adsRemoved: true},
    steps: ({page}) => openStreakSheet(page),
    expected: 'Without ads',
  },
  ios: {
    owner: {streakDays: 4},
    switches: {platform: 'ios'},
    steps: ({page}) => openStreakSheet(page),
    expected: 'One reply a day',
  },
});
