import type {Page} from '@playwright/test';

import {confirmDeletion, signInForDeletion} from '../support/deletionPage';
import type {Owner} from '../support/DevelopmentServer';
import {getButton} from '../support/locators';
import {
  addFilterTerm,
  deleteNewestMessage,
  pauseLink,
  replyToNewestMessage,
  setHeadline,
} from '../support/ownerApi';
import {disconnectRequests, hangRequests} from '../support/requests';
import {sendMessageInBrowser, submitMessage} from '../support/sendPage';
import {removeLocalStorage} from '../support/webStorage';
import {removeClipboard} from './clipboard';

type OpenState = (page: Page, owner: Owner) => Promise<unknown>;

const WIDEST_TEXT = 'W'.repeat(500);

function createConversationState(message: string, reply: string): OpenState {
  return async (page, owner) => {
    await sendMessageInBrowser(page, owner, message);
    await replyToNewestMessage(owner, reply);
    await page.reload();
  };
}

async function openSentList(page: Page, owner: Owner): Promise<void> {
  await sendMessageInBrowser(page, owner, 'Cats or dogs?');
  await deleteNewestMessage(owner);
  await sendMessageInBrowser(page, owner, WIDEST_TEXT);
  await sendMessageInBrowser(
    page,
    owner,
    'What song have you had on repeat this week?',
  );
  await sendMessageInBrowser(page, owner, 'Fav movie?');
  await replyToNewestMessage(owner, 'Dune');
  await page.goto('/sent');
}

/** Every state of every page, for the accessibility checks and the screenshots. */
export const PAGE_STATES: Record<string, OpenState> = {
  home: page => page.goto('/'),
  rules: page => page.goto('/rules'),
  privacy: page => page.goto('/privacy'),
  'child safety': page => page.goto('/child-safety'),
  'unknown link': page => page.goto('/nobody'),

  send: (page, owner) => page.goto(owner.link),
  async 'send longest text'(page, owner) {
    await setHeadline(owner, 'W'.repeat(100));
    await page.goto(owner.link);
    await submitMessage(page, `${WIDEST_TEXT}W`);
    await page.getByText('Keep it to 500').waitFor();
  },
  async 'send submitting'(page, owner) {
    await hangRequests(page, '**/s/*/messages');
    await page.goto(owner.link);
    await submitMessage(page, 'Fav movie?');
  },
  async 'send idea loading'(page, owner) {
    await hangRequests(page, '**/prompts/random');
    await page.goto(owner.link);
    await getButton(page, 'Give me an idea').click();
  },
  async 'send refused'(page, owner) {
    await addFilterTerm(owner, 'idiot');
    await page.goto(owner.link);
    await submitMessage(page, 'you idiot');
    await page.getByText("This message can't be sent.").waitFor();
  },
  async 'send offline'(page, owner) {
    await page.goto(owner.link);
    await disconnectRequests(page, '**/s/*/messages');
    await submitMessage(page, 'Fav movie?');
    await page.getByText('We couldn’t reach Sotto.').waitFor();
  },
  async 'send paused'(page, owner) {
    await pauseLink(owner);
    await page.goto(owner.link);
  },
  async 'send paused with text'(page, owner) {
    await page.goto(owner.link);
    await pauseLink(owner);
    await submitMessage(page, 'Fav movie?');
    await page.getByText('Your message wasn’t sent').waitFor();
  },
  async 'send oversized form'(page, owner) {
    await page.goto(owner.link);
    await page.getByRole('textbox').fill('word '.repeat(14_000));
    await page
      .locator('form')
      .evaluate((form: HTMLFormElement) => form.submit());
    await page.getByText('That’s too long to send').waitFor();
  },

  'reply pending': (page, owner) =>
    sendMessageInBrowser(page, owner, 'Fav movie?'),
  async 'reply link copied'(page, owner) {
    await sendMessageInBrowser(page, owner, 'Fav movie?');
    await getButton(page, 'Copy private link').click();
    await page.getByText('Link copied').waitFor();
  },
  async 'reply clipboard denied'(page, owner) {
    await removeClipboard(page);
    await sendMessageInBrowser(page, owner, 'Fav movie?');
    await getButton(page, 'Copy private link').click();
    await page.getByText('Your browser blocked copying').waitFor();
  },
  async 'reply offline'(page, owner) {
    await sendMessageInBrowser(page, owner, 'Fav movie?');
    await disconnectRequests(page, '**/conversation');
    await page.getByText('We can’t reach Sotto').waitFor();
  },
  'reply answered': createConversationState(
    'Fav movie?',
    'Dune. I’ve seen it six times and I regret nothing.',
  ),
  'reply longest text': createConversationState(WIDEST_TEXT, 'a\n'.repeat(200)),
  'reply other scripts': createConversationState(
    '😀 ما فيلمك المفضل؟',
    'Дюна, конечно! 🍿',
  ),
  'reply deleted': page => page.goto('/reply/unknown'),

  'sent empty': page => page.goto('/sent'),
  async 'sent loading'(page, owner) {
    await hangRequests(page, '**/r/*');
    await openSentList(page, owner);
  },
  async 'sent list'(page, owner) {
    await openSentList(page, owner);
    await page.waitForLoadState('networkidle');
  },
  async 'sent offline'(page, owner) {
    await disconnectRequests(page, '**/r/*');
    await openSentList(page, owner);
    await getButton(page, 'Retry').waitFor();
  },
  async 'sent forget one'(page, owner) {
    await openSentList(page, owner);
    await getButton(page, 'Forget this message').first().click();
  },
  async 'sent forget all'(page, owner) {
    await openSentList(page, owner);
    await getButton(page, 'Forget all').click();
  },
  async 'sent storage denied'(page) {
    await removeLocalStorage(page);
    await page.goto('/sent');
  },

  'deletion sign-in': page => page.goto('/delete-account'),
  'deletion wrong password': (page, {email}) =>
    signInForDeletion(page, {email, password: 'wrong password'}),
  'deletion confirmation': signInForDeletion,
  async 'deletion wrong confirmation'(page, owner) {
    await signInForDeletion(page, owner);
    await confirmDeletion(page, 'yes');
  },
  async 'deletion done'(page, owner) {
    await signInForDeletion(page, owner);
    await confirmDeletion(page);
  },
};
