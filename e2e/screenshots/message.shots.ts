import type {Page} from '@playwright/test';

import {sendReply} from '../support/inbox';
import {getButton, getField} from '../support/locators';
import {LONGEST_TEXTS, SAMPLE_MESSAGES} from '../support/sampleMessages';
import {defineAppShots} from './harness/appShots';

const UNANSWERED = {owner: {messages: SAMPLE_MESSAGES.slice(0, 1)}};
const ANSWERED = {owner: {messages: SAMPLE_MESSAGES.slice(2, 3)}};

async function openMessage(page: Page) {
  await getButton(page, / ago/).click();
}

async function typeReply(page: Page, text: string) {
  await openMessage(page);
  await getField(page, 'Your reply').fill(text);
}

async function openReplyEditor(page: Page) {
  await openMessage(page);
  await getButton(page, 'Edit reply').click();
}

defineAppShots({
  loading: {
    faults: {'GET /messages/{id}': 'hang'},
    steps: ({device}) => device.pressNotification('uncached-message'),
    expected: page => page.getByRole('heading', {name: 'Message', exact: true}),
  },
  error: {
    faults: {'GET /messages/{id}': 'unreachable'},
    steps: ({device}) => device.pressNotification('uncached-message'),
    expected: 'This didn’t load',
  },
  unanswered: {
    ...UNANSWERED,
    steps: ({page}) => openMessage(page),
    expected: '0/500',
  },
  composing: {
    ...UNANSWERED,
    steps: ({page}) => typeReply(page, 'The Dune soundtrack'),
    expected: '19/500',
  },
  'too long': {
    ...UNANSWERED,
    steps: ({page}) => typeReply(page, 'So many songs. '.repeat(35)),
    expected: /too long/,
  },
  sending: {
    ...UNANSWERED,
    faults: {'POST /messages/{id}/reply': 'hang'},
    async steps({page}) {
      await typeReply(page, 'The Dune soundtrack');
      await getButton(page, 'Send').click();
    },
    expected: page => page.locator('[aria-busy=true]'),
  },
  'reply refused': {
    ...UNANSWERED,
    faults: {'POST /messages/{id}/reply': {status: 429}},
    async steps({page}) {
      await typeReply(page, 'The Dune soundtrack');
      await getButton(page, 'Send').click();
    },
    expected: 'Try again later',
  },
  replied: {
    ...UNANSWERED,
    async steps({page}) {
      await openMessage(page);
      await sendReply(
        page,
        'The Dune soundtrack. My neighbors know it by heart now.',
      );
    },
    expected: page => getButton(page, 'Edit reply'),
  },
  editing: {
    ...ANSWERED,
    steps: ({page}) => openReplyEditor(page),
    expected: 'Delete reply',
  },
  'reply deletion': {
    ...ANSWERED,
    async steps({page}) {
      await openReplyEditor(page);
      await getButton(page, 'Delete reply').click();
    },
    expected: 'Delete your reply?',
  },
  deletion: {
    ...ANSWERED,
    async steps({page}) {
      await openMessage(page);
      await getButton(page, 'Delete').click();
    },
    expected: 'Delete this message?',
  },
  offline: {
    ...UNANSWERED,
    async steps({page, device}) {
      await typeReply(page, 'The Dune soundtrack');
      await device.setSwitches({network: 'offline'});
    },
    expected: /You can reply when/,
  },
  'not found': {
    ...ANSWERED,
    faults: {'GET /messages/{id}': {status: 404}},
    steps: ({page}) => openMessage(page),
    expected: 'This message is gone',
  },
});

for (const [name, text] of Object.entries(LONGEST_TEXTS)) {
  defineAppShots({
    [name]: {
      owner: {messages: [{text, reply: text, ageMinutes: 5}]},
      steps: ({page}) => openMessage(page),
      expected: 'Today at',
    },
  });
}
