import {getButton, sendReply} from '../support/appSteps';
import {defineAppShots} from './harness/appShots';
import {LONGEST_TEXTS, SAMPLE_MESSAGES} from './sampleMessages';

const unanswered = {messages: SAMPLE_MESSAGES.slice(0, 1)};
const answered = {messages: SAMPLE_MESSAGES.slice(2, 3)};

function openMessage(...steps) {
  return async context => {
    await context.page.getByRole('button', {name: / ago/}).click();
    for (const step of steps) {
      await step(context);
    }
  };
}

function typeReply(text: string) {
  return ({page}) => page.getByRole('textbox').fill(text);
}

function pressButton(name: string) {
  return ({page}) => getButton(page, name).click();
}

const longestTextShots = Object.entries(LONGEST_TEXTS).map(([name, text]) => [
  name,
  {
    owner: {messages: [{text, reply: text, ageMinutes: 5}]},
    steps: openMessage(),
    expected: 'Today at',
  },
]);

defineAppShots({
  unanswered: {owner: unanswered, steps: openMessage(), expected: '0/500'},
  composing: {
    owner: unanswered,
    steps: openMessage(typeReply('The Dune soundtrack')),
    expected: '19/500',
  },
  'too long': {
    owner: unanswered,
    steps: openMessage(typeReply('So many songs. '.repeat(35))),
    expected: /too long/,
  },
  replied: {
    owner: unanswered,
    steps: openMessage(({page}) =>
      sendReply(
        page,
        'The Dune soundtrack. My neighbors know it by heart now.',
      ),
    ),
    expected: page => getButton(page, 'Edit reply'),
  },
  editing: {
    owner: answered,
    steps: openMessage(pressButton('Edit reply')),
    expected: 'Delete reply',
  },
  'reply deletion': {
    owner: answered,
    steps: openMessage(pressButton('Edit reply'), pressButton('Delete reply')),
    expected: 'Delete your reply?',
  },
  deletion: {
    owner: answered,
    steps: openMessage(pressButton('Delete')),
    expected: 'Delete this message?',
  },
  offline: {
    owner: unanswered,
    steps: openMessage(typeReply('The Dune soundtrack'), ({device}) =>
      device.setSwitches({network: 'offline'}),
    ),
    expected: /You can reply when/,
  },
  gone: {
    owner: answered,
    faults: {'GET /messages/{id}': {status: 404}},
    steps: openMessage(),
    expected: 'This message is gone',
  },
  ...Object.fromEntries(longestTextShots),
});
