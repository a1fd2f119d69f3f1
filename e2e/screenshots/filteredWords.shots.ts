import type {Page} from '@playwright/test';

import {getButton} from '../support/locators';
import {openSetting} from '../support/navigation';
import {defineAppShots} from './harness/appShots';

const OWNER = {
  filterTerms: ['idiot', 'loser', 'nobody likes you', '🤡', 'my ex', '🐷'],
};

function openFilteredWords(page: Page) {
  return openSetting(page, 'Filtered words');
}

async function addTerm(page: Page, term: string) {
  await openFilteredWords(page);
  await page.getByRole('textbox').fill(term);
  await getButton(page, 'Add').click();
}

defineAppShots({
  loading: {
    faults: {'GET /filter-terms': 'hang'},
    steps: ({page}) => openFilteredWords(page),
    expected: page => page.getByLabel('Loading'),
  },
  error: {
    faults: {'GET /filter-terms': {status: 429}},
    steps: ({page}) => openFilteredWords(page),
    expected: 'Retry',
  },
  empty: {
    steps: ({page}) => openFilteredWords(page),
    expected: 'Your list is empty',
  },
  full: {
    owner: OWNER,
    steps: ({page}) => openFilteredWords(page),
    expected: '6 of 200',
  },
  'longest text': {
    owner: {filterTerms: ['W'.repeat(50), 'ما فيلمك المفضل؟', 'バカ']},
    steps: ({page}) => openFilteredWords(page),
    expected: '3 of 200',
  },
  submitting: {
    owner: OWNER,
    faults: {'POST /filter-terms': 'hang'},
    steps: ({page}) => addTerm(page, 'cringe'),
    expected: page => page.locator('[aria-busy=true]'),
  },
  added: {
    owner: OWNER,
    steps: ({page}) => addTerm(page, 'cringe'),
    expected: 'Added “cringe”',
  },
  duplicate: {
    owner: OWNER,
    steps: ({page}) => addTerm(page, 'Idiot'),
    expected: 'already on your list',
  },
  offline: {
    owner: OWNER,
    async steps({page, device}) {
      await openFilteredWords(page);
      await device.setSwitches({network: 'offline'});
    },
    expected: 'You can do this',
  },
});
