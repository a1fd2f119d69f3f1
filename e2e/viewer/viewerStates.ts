import type {Page} from '@playwright/test';

import type {Owner} from '../support/DevelopmentServer';
import {searchMessages} from '../support/inbox';
import {getButton, getMessageRow} from '../support/locators';
import {openTab} from '../support/navigation';
import {replyToNewestMessage, revokeBrowser} from '../support/ownerApi';
import {enterPairingCode, pairBrowser} from '../support/pairPage';
import {failRequests, hangRequests} from '../support/requests';
import {SAMPLE_MESSAGES} from '../support/sampleMessages';

interface ViewerState {
  open: (page: Page, owner: Owner) => Promise<unknown>;
  /** The text or label that shows once the state is reached. */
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
    .filter({visible: true})
    .first()
    .waitFor();
}

export const VIEWER_STATES: Record<string, ViewerState> = {
  pair: {
    open: page => enterPairingCode(page, 'K7M'),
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
  'studio loading': {
    async open(page, owner) {
      await hangRequests(page, '/pair/profile');
      await pairBrowser(page, owner);
      await openTab(page, 'Studio');
    },
    expected: 'Loading',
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
  inbox: {open: openInbox, expected: 'Fav movie?'},
  message: {
    async open(page, owner) {
      await openInbox(page, owner);
      await getMessageRow(page, SAMPLE_MESSAGES[0].text).click();
    },
    expected: 'Reply from the app',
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
  prompts: {
    async open(page, owner) {
      await pairBrowser(page, owner);
      await openTab(page, 'Prompts');
    },
    expected: 'Spin',
  },
  studio: {
    async open(page, owner) {
      await openInbox(page, owner);
      await getMessageRow(page, 'Fav movie?').click();
      await getButton(page, 'Make sticker').click();
    },
    expected: 'Aurora: Fav movie?',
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
