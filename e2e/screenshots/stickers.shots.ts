import type {Page} from '@playwright/test';

import {defineAppShots} from './harness/appShots';

const LONGEST_TEXT = 'You stayed late to help everyone pack up, and I noticed. '
  .repeat(9)
  .slice(0, 500);
const ANSWERED_MESSAGE = {
  text: 'What song have you had on repeat this week?',
  reply: 'Heat Waves',
};

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', {name}).click();
}

async function openStudio(page: Page, buttonName?: string): Promise<void> {
  await page.getByRole('tab', {name: 'Studio'}).click();
  if (buttonName !== undefined) {
    await pressButton(page, buttonName);
  }
}

async function openMessageSticker(page: Page): Promise<void> {
  await pressButton(page, /Replied/);
  await pressButton(page, 'Make sticker');
  await page.getByRole('radio', {name: 'Tape'}).click();
}

async function typeCustomText(page: Page, text: string): Promise<void> {
  await openStudio(page, 'Type your own text');
  await page.getByRole('textbox', {name: 'Sticker text'}).fill(text);
}

defineAppShots({
  link: {steps: ({page}) => openStudio(page), expected: 'Aurora · 1 of 32'},
  'link label off': {
    async steps({page}) {
      await openStudio(page);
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
      await pressButton(page, 'Sticker text');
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
    steps: ({page}) => openStudio(page, 'See all'),
    expected: 'All designs',
  },
  saved: {
    steps: ({page}) => openStudio(page, 'Save PNG'),
    expected: 'Sticker saved',
  },
  denied: {
    switches: {galleryPermission: 'denied'},
    steps: ({page}) => openStudio(page, 'Save PNG'),
    expected: 'Share instead',
  },
});
