import type {Page} from '@playwright/test';

import type {Owner} from '../support/DevelopmentServer';
import {searchMessages} from '../support/inbox';
import {getButton, getField, getMessageRow} from '../support/locators';
import {openTab} from '../support/navigation';
import {replyToNewestMessage, revokeBrowser} from '../support/ownerApi';
import {enterPairingCode, pairBrowser} from '../support/pairPage';
import {failRequests, hangRequests} from '../support/requests';
import {SAMPLE_MESSAGES} from '../support/sampleMessages';

interface ViewerState {
  open: (page: Page, owner: Owner) => Promise<unknown>;
  /** The text, label or alternative text that shows once the state is reached. */
  expected: string;
}

const MESSAGE_LIST_URL = /\/messages\?/;

async function openInbox(
  page: Page,
  owner: Owner,
  messages: {text: string; reply?: string}[] = SAMPLE_MESSAGES,
): Promise<void> {
  for (const {text, reply} of messages.toReversed()) {
    await owner.api.post('/s/{handle}/messages', {
      path: {handle: owner.handle},
      body: {text},
    });
    if (reply) {
      await replyToNewestMessage(owner, reply);
    }
  }
  await pairBrowser(page, owner);
  await getMessageRow(page, messages[0].text).waitFor();
}

async function openSearch(
  page: Page,
  owner: Owner,
  text: string,
): Promise<void> {
  await openInbox(page, owner);
  await searchMessages(page, text);
}

export async function openViewerState(
  page: Page,
  owner: Owner,
  {open, expected}: ViewerState,
): Promise<void> {
  await open(page, owner);
  await page
    .getByText(expected)
    .or(page.getByLabel(expected))
    .or(page.getByAltText(expected))
    .filter({visible: true})
    .first()
    .waitFor();
}

export const VIEWER_STATES: Record<string, ViewerState> = {
  splash: {
    async open(page) {
      await page.route('**/main-*.js', route =>
        route.fulfill({contentType: 'text/javascript', body: ''}),
      );
      await page.goto('/pair');
    },
    expected: 'Sotto',
  },
  pair: {
    open: page => enterPairingCode(page, 'K7M'),
    expected: 'Pair this browser',
  },
  'pair submitting': {
    async open(page) {
      await hangRequests(page, '/pair/redeem');
      await enterPairingCode(page, 'K7M4Q2');
    },
    expected: 'Pair this browser',
  },
  'pair refused': {
    open: page => enterPairingCode(page, 'K7M4Q0'),
    expected: 'That code is wrong',
  },
  'pair offline': {
    async open(page) {
      await enterPairingCode(page, '');
      await page.context().setOffline(true);
    },
    expected: 'You can pair when',
  },
  revoked: {
    async open(page, owner) {
      await openInbox(page, owner);
      await revokeBrowser(owner);
    },
    expected: 'was revoked',
  },
  unpaired: {
    async open(page, owner) {
      await pairBrowser(page, owner);
      await getButton(page, 'Unpair').click();
    },
    expected: 'This browser is unpaired',
  },
  'inbox loading': {
    async open(page, owner) {
      await hangRequests(page, MESSAGE_LIST_URL);
      await pairBrowser(page, owner);
    },
    expected: 'Unanswered',
  },
  'inbox error': {
    async open(page, owner) {
      await failRequests(page, MESSAGE_LIST_URL, 429);
      await pairBrowser(page, owner);
    },
    expected: 'Try again later',
  },
  'inbox empty': {open: pairBrowser, expected: 'No messages yet'},
  'inbox all answered': {
    async open(page, owner) {
      await openInbox(page, owner, [{text: 'Fav movie?', reply: 'Dune'}]);
      await openTab(page, 'Unanswered');
    },
    expected: 'All caught up',
  },
  inbox: {open: openInbox, expected: 'Fav movie?'},
  message: {
    async open(page, owner) {
      await openInbox(page, owner);
      await getMessageRow(page, SAMPLE_MESSAGES[0].text).click();
    },
    expected: 'Reply from the app',
  },
  'message loading': {
    async open(page, owner) {
      await openInbox(page, owner);
      await hangRequests(page, '/messages/pending');
      await page.goto('/pair?messageId=pending');
    },
    expected: 'Loading',
  },
  'reply offline': {
    async open(page, owner) {
      await openInbox(page, owner);
      await page.context().setOffline(true);
      await getMessageRow(page, 'Fav movie?').press('Enter');
    },
    expected: 'Edit your reply',
  },
  'longest message': {
    async open(page, owner) {
      const text = 'W'.repeat(500);
      await openInbox(page, owner, [{text, reply: '😀'.repeat(500)}]);
      await getMessageRow(page, text).click();
    },
    expected: 'Edit your reply',
  },
  'message not found': {
    async open(page, owner) {
      await openInbox(page, owner);
      await page.goto('/pair?messageId=deleted');
    },
    expected: 'This message is gone',
  },
  'search idle': {
    open: (page, owner) => openSearch(page, owner, ''),
    expected: 'Find a message',
  },
  'search results': {
    open: (page, owner) => openSearch(page, owner, 'week'),
    expected: 'Your talk made',
  },
  'search no results': {
    open: (page, owner) => openSearch(page, owner, 'pizza'),
    expected: 'No results',
  },
  'search offline': {
    async open(page, owner) {
      await openInbox(page, owner);
      await page.context().setOffline(true);
      await searchMessages(page, 'week');
    },
    expected: 'Search needs a connection',
  },
  'prompts loading': {
    async open(page, owner) {
      await hangRequests(page, '**/PromptsPage-*.js');
      await pairBrowser(page, owner);
      await openTab(page, 'Prompts');
    },
    expected: 'Loading',
  },
  prompts: {
    async open(page, owner) {
      await pairBrowser(page, owner);
      await openTab(page, 'Prompts');
    },
    expected: 'Spin',
  },
  'studio loading': {
    async open(page, owner) {
      await hangRequests(page, '/pair/profile');
      await pairBrowser(page, owner);
      await openTab(page, 'Studio');
    },
    expected: 'Loading',
  },
  'studio message not found': {
    async open(page, owner) {
      await pairBrowser(page, owner);
      await page.goto('/pair/studio?messageId=deleted');
    },
    expected: 'This message is gone',
  },
  studio: {
    async open(page, owner) {
      await openInbox(page, owner);
      await getMessageRow(page, 'Fav movie?').click();
      await getButton(page, 'Make sticker').click();
    },
    expected: 'Aurora: Fav movie?',
  },
  'studio own text': {
    async open(page, owner) {
      await pairBrowser(page, owner);
      await openTab(page, 'Studio');
      await getButton(page, 'Type your own text').click();
      await getField(page, 'Sticker text').fill('Ask me anything');
    },
    expected: 'Aurora: Ask me anything',
  },
  'studio saved': {
    async open(page, owner) {
      await pairBrowser(page, owner);
      await openTab(page, 'Studio');
      await getButton(page, 'Save PNG').click();
    },
    expected: 'Sticker saved',
  },
  'studio text menu': {
    async open(page, owner) {
      await pairBrowser(page, owner);
      await openTab(page, 'Studio');
      await getButton(page, 'Sticker text: My link').click();
    },
    expected: 'My own text',
  },
};
