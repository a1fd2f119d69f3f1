import type {Page} from '@playwright/test';

import prompts from '../../assets/data/prompts.json';
import {testWithConsoleGuard} from '../support/consoleGuard';
import {getButton} from '../support/locators';
import {openTab} from '../support/navigation';
import {disconnectRequests, hangRequests} from '../support/requests';
import {defineAppShots} from './harness/appShots';

const PROMPTS_CHUNK_PATTERN = '**/assets/prompts-*.js';
const TYPICAL_PROMPT_LENGTH = 54;

const promptLengths = prompts.map(({text}) => text.length);

/** Fixes `Math.random` so that the roulette opens on the first prompt of `promptLength`. */
async function openPrompts(page: Page, promptLength = TYPICAL_PROMPT_LENGTH) {
  const randomValue =
    (promptLengths.indexOf(promptLength) + 0.5) / prompts.length;
  await page.evaluate(value => {
    Math.random = () => value;
  }, randomValue);
  await openTab(page, 'Prompts');
}

testWithConsoleGuard.use({expectedConsolePattern: /assets\/prompts-/});

defineAppShots({
  roulette: {steps: ({page}) => openPrompts(page), expected: 'Spin'},
  'longest prompt': {
    steps: ({page}) => openPrompts(page, Math.max(...promptLengths)),
    expected: 'Spin',
  },
  copied: {
    async steps({page}) {
      await page
        .context()
        .grantPermissions(['clipboard-read', 'clipboard-write']);
      await openPrompts(page);
      await openTab(page, 'Funny');
      await getButton(page, 'Copy').click();
    },
    expected: 'Prompt copied',
  },
  'headline saved': {
    async steps({page}) {
      await openPrompts(page);
      await getButton(page, 'Use as my question').click();
    },
    expected: 'Your link now asks this question',
  },
  offline: {
    async steps({page, device}) {
      await device.setSwitches({network: 'offline'});
      await openPrompts(page);
    },
    expected: 'Spin',
  },
  error: {
    async steps({page}) {
      await disconnectRequests(page, PROMPTS_CHUNK_PATTERN);
      await openPrompts(page);
    },
    expected: 'This didn’t load',
  },
  loading: {
    async steps({page}) {
      await hangRequests(page, PROMPTS_CHUNK_PATTERN);
      await openPrompts(page);
    },
    expected: page => page.getByLabel('Loading'),
  },
});
