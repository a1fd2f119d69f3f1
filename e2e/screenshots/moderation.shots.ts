import type {Page} from '@playwright/test';

import {getButton, getMessageRow} from '../support/locators';
import {openSetting} from '../support/navigation';
import {defineAppShots} from './harness/appShots';

const OWNER = {messages: [{text: 'Nobody likes you'}, {text: 'Fav movie?'}]};

async function openActionSheet(page: Page, name: string) {
  await getMessageRow(page, 'Nobody likes you').click();
  await getButton(page, name).click();
}

async function chooseReason(page: Page, name: string) {
  await openActionSheet(page, 'Report');
  // A real click scrolls to its target, which displaces a sheet that is still opening.
  await page.getByRole('radio', {name}).dispatchEvent('click');
}

defineAppShots({
  report: {
    owner: OWNER,
    steps: ({page}) => openActionSheet(page, 'Report'),
    expected: 'Report this message',
  },
  'report threat': {
    owner: OWNER,
    steps: ({page}) => chooseReason(page, 'Threat'),
    expected: 'emergency services',
  },
  'report offline': {
    owner: OWNER,
    async steps({page, device}) {
      await chooseReason(page, 'Harassment');
      await device.setSwitches({network: 'offline'});
    },
    expected: 'You can report when',
  },
  'report done': {
    owner: OWNER,
    async steps({page}) {
      await chooseReason(page, 'Harassment');
      await getButton(page, 'Report and hide').click();
    },
    expected: 'Reported and hidden',
  },
  block: {
    owner: OWNER,
    steps: ({page}) => openActionSheet(page, 'Block'),
    expected: 'Block this sender?',
  },
  'block done': {
    owner: OWNER,
    async steps({page}) {
      await openActionSheet(page, 'Block');
      await getButton(page, 'Block sender').click();
    },
    expected: 'Sender blocked',
  },
  'blocked senders empty': {
    steps: ({page}) => openSetting(page, 'Blocked senders'),
    expected: 'Nobody is blocked',
  },
  'blocked senders': {
    owner: {blockedSenderCount: 3},
    steps: ({page}) => openSetting(page, 'Blocked senders'),
    expected: '3 active blocks',
  },
  'unblock confirmation': {
    owner: {blockedSenderCount: 3},
    async steps({page}) {
      await openSetting(page, 'Blocked senders');
      await getButton(page, 'Unblock all').click();
    },
    expected: 'Unblock everyone?',
  },
});
