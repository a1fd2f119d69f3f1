import type {Page} from '@playwright/test';

import type {Faults} from '../../dev/server/FaultInjector';
import {
  longPressMessageRow,
  scrollUntilVisible,
  searchMessages,
  selectTwoMessages,
} from '../support/inbox';
import {getButton, getMessageRow} from '../support/locators';
import {openTab} from '../support/navigation';
import {
  createNumberedTexts,
  LONGEST_TEXTS,
  SAMPLE_MESSAGES,
} from '../support/sampleMessages';
import {defineAppShots} from './harness/appShots';
import type {InMemoryServerProxy} from './harness/InMemoryServerProxy';

const OWNER = {messages: SAMPLE_MESSAGES, streakDays: 4};

async function searchWithFaults(
  page: Page,
  server: InMemoryServerProxy,
  faults: Faults,
) {
  await page.getByText('Fav movie?').waitFor();
  await server.setFaults(faults);
  await searchMessages(page, 'you');
}

defineAppShots({
  loading: {
    faults: {'GET /messages': 'hang'},
    expected: page => page.getByLabel('Loading'),
  },
  empty: {expected: 'No messages yet'},
  'all answered': {
    steps: ({page}) => openTab(page, 'Unanswered'),
    expected: 'All caught up',
  },
  full: {owner: OWNER, expected: 'Fav movie?'},
  'longest texts': {
    owner: {
      messages: [
        ...Object.values(LONGEST_TEXTS).map(text => ({text})),
        ...Array(100).fill({text: 'Hi'}),
      ],
      streakDays: 1000,
    },
    expected: '99+',
  },
  error: {
    faults: {'GET /messages': {status: 429}},
    expected: 'This didn’t load',
  },
  'next page error': {
    owner: {
      messages: createNumberedTexts('Question', 45).map(text => ({text})),
    },
    async steps({page, server}) {
      await getMessageRow(page, 'Question 1').hover();
      await server.setFaults({'GET /messages': {status: 429}});
      await scrollUntilVisible(getButton(page, 'Retry'));
    },
    expected: 'Older messages didn’t load.',
    isScrolled: true,
  },
  offline: {
    owner: OWNER,
    async steps({page, device}) {
      await page.getByText('Fav movie?').waitFor();
      await device.setSwitches({network: 'offline'});
    },
    expected: 'Showing saved messages.',
  },
  options: {
    owner: OWNER,
    steps: ({page}) => longPressMessageRow(page, 'this week?'),
    expected: 'Copy text',
  },
  selection: {
    owner: OWNER,
    steps: ({page}) => selectTwoMessages(page, 'this week?', 'Be honest'),
    expected: '2 selected',
  },
  'selection deletion': {
    owner: OWNER,
    async steps({page}) {
      await selectTwoMessages(page, 'this week?', 'Be honest');
      await getButton(page, 'Delete selected').click();
    },
    expected: 'Delete 2 messages?',
  },
  search: {
    owner: OWNER,
    steps: ({page}) => searchMessages(page, ''),
    expected: 'Find a message',
  },
  'search loading': {
    owner: OWNER,
    steps: ({page, server}) =>
      searchWithFaults(page, server, {'GET /messages': 'hang'}),
    expected: page => page.getByRole('progressbar'),
  },
  'search results': {
    owner: OWNER,
    steps: ({page}) => searchMessages(page, 'week'),
    expected: page => getMessageRow(page, 'this week?'),
  },
  'search no results': {
    owner: OWNER,
    steps: ({page}) => searchMessages(page, 'pineapple'),
    expected: 'No results',
  },
  'search offline': {
    owner: OWNER,
    steps: ({page, server}) =>
      searchWithFaults(page, server, {'*': 'unreachable'}),
    expected: 'Search needs a connection',
  },
});
