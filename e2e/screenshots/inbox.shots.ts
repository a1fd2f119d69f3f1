import {getButton, longPressMessageRow} from '../support/appSteps';
import {defineAppShots} from './harness/appShots';
import {LONGEST_TEXTS, SAMPLE_MESSAGES} from './sampleMessages';

const owner = {messages: SAMPLE_MESSAGES, streakDays: 4};

async function selectMessages({page}) {
  await longPressMessageRow(page, 'this week?');
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', {name: 'Be honest'}).click();
}

function searchFor(text: string, faults = {}) {
  return async ({page, server}) => {
    await getButton(page, 'Search').click();
    await server.setFaults(faults);
    await page.getByRole('searchbox').fill(text);
  };
}

defineAppShots({
  loading: {
    faults: {'GET /messages': 'hang'},
    expected: page => page.getByLabel('Loading'),
  },
  empty: {expected: 'No messages yet'},
  'all answered': {
    steps: ({page}) => page.getByRole('tab', {name: 'Unanswered'}).click(),
    expected: 'All caught up',
  },
  full: {owner, expected: 'Fav movie?'},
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
  offline: {
    owner,
    async steps({page, device}) {
      await page.getByText('Fav movie?').waitFor();
      await device.setSwitches({network: 'offline'});
    },
    expected: 'Showing saved messages.',
  },
  options: {
    owner,
    steps: ({page}) => longPressMessageRow(page, 'this week?'),
    expected: 'Copy text',
  },
  selection: {owner, steps: selectMessages, expected: '2 selected'},
  'selection deletion': {
    owner,
    async steps({page}) {
      await selectMessages({page});
      await getButton(page, 'Delete selected').click();
    },
    expected: 'Delete 2 messages?',
  },
  search: {owner, steps: searchFor(''), expected: 'Find a message'},
  'search loading': {
    owner,
    steps: searchFor('you', {'GET /messages': 'hang'}),
    expected: page => page.getByRole('progressbar'),
  },
  'search results': {
    owner,
    steps: searchFor('week'),
    expected: page => page.getByRole('button', {name: 'What song'}),
  },
  'search no results': {
    owner,
    steps: searchFor('pineapple'),
    expected: 'No results',
  },
  'search offline': {
    owner,
    steps: searchFor('you', {'*': 'unreachable'}),
    expected: 'Search needs a connection',
  },
});
