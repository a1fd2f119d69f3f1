import type {Page} from '@playwright/test';

import {getButton, getField} from '../support/locators';
import {openTab} from '../support/navigation';
import {defineAppShots} from './harness/appShots';

const LONGEST_TEXT = 'You stayed late to help everyone pack up, and I noticed. '
  .repeat(9)
  .slice(0, 500);
const ANSWERED_MESSAGE = {
  text: 'What song have you had on repeat this week?',
  reply: 'Heat Waves',
};

async function clickStudioButton(page: Page, name: string) {
  await openTab(page, 'Studio');
  await getButton(page, name).click();
}

async function openMessageSticker(page: Page) {
  await getButton(page, /Replied/).click();
  await getButton(page, 'Make sticker').click();
  await page.getByRole('radio', {name: 'Tape'}).click();
}

async function typeCustomText(page: Page, text: string) {
  await clickStudioButton(page, 'Type your own text');
  await getField(page, 'Sticker text').fill(text);
}

defineAppShots({
  link: {
    steps: ({page}) => openTab(page, 'Studio'),
    expected: 'Aurora · 1 of 32',
  },
  'link label off': {
    async steps({page}) {
      await openTab(page, 'Studio');
      await page.getByRole('switch', {name: 'Show my link'}).click();
    },
    expected: page => page.getByRole('switch', {checked: false}),
  },
  'message with reply': {
    owner: {messages: [ANSWERED_MESSAGE]},
    steps: ({page}) => openMessageSticker(page),
    expected: 'Tape · 5 of 32',
  },
  'longest text': {
    owner: {
      handle: 'w'.repeat(20),
      messages: [{text: LONGEST_TEXT, reply: LONGEST_TEXT}],
    },
    steps: ({page}) => openMessageSticker(page),
    expected: 'Tape · 5 of 32',
  },
  'text menu': {
    owner: {messages: [ANSWERED_MESSAGE]},
    async steps({page}) {
      await openMessageSticker(page);
      await getButton(page, /^Sticker text/).click();
    },
    expected: 'My own text',
  },
  'custom text': {
    steps: ({page}) => typeCustomText(page, 'Tell me a secret 🤫'),
    expected: 'Done',
  },
  'custom text too long': {
    steps: ({page}) => typeCustomText(page, `${LONGEST_TEXT}!`),
    expected: 'too long',
  },
  'all designs': {
    steps: ({page}) => clickStudioButton(page, 'See all'),
    expected: 'All designs',
  },
  saved: {
    steps: ({page}) => clickStudioButton(page, 'Save PNG'),
    expected: 'Sticker saved',
  },
  denied: {
    switches: {galleryPermission: 'denied'},
    steps: ({page}) => clickStudioButton(page, 'Save PNG'),
    expected: 'Share instead',
  },
});
