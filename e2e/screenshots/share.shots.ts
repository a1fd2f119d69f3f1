import type {Page} from '@playwright/test';

import {getButton} from '../support/locators';
import {openTab} from '../support/navigation';
import {defineAppShots} from './harness/appShots';

async function typeQuestion(page: Page, text: string) {
  await openTab(page, 'Share');
  await getButton(page, 'Edit question').click();
  await page.getByRole('textbox').fill(text);
}

defineAppShots({
  'default question': {
    steps: ({page}) => openTab(page, 'Share'),
    expected: 'Edit question',
  },
  'longest text': {
    owner: {handle: 'w'.repeat(20), sendPageHeadline: 'W'.repeat(100)},
    steps: ({page}) => openTab(page, 'Share'),
    expected: 'Edit question',
  },
  copied: {
    async steps({page}) {
      await openTab(page, 'Share');
      await getButton(page, 'Copy').click();
    },
    expected: page => page.getByRole('alert'),
  },
  question: {
    steps: ({page}) => typeQuestion(page, 'What should I watch next?'),
    expected: '25/100',
  },
  'question offline': {
    async steps({page, device}) {
      await typeQuestion(page, 'What should I watch next?');
      await device.setSwitches({network: 'offline'});
    },
    expected: /back online/,
  },
  'question discard': {
    async steps({page}) {
      await typeQuestion(page, 'What should I watch next?');
      await getButton(page, 'Back').click();
    },
    expected: 'Discard your changes?',
  },
  'question too long': {
    steps: ({page}) => typeQuestion(page, 'Tell me everything. '.repeat(6)),
    expected: /too long/,
  },
});
