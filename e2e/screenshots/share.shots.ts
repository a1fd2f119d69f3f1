import {getButton} from '../support/appSteps';
import {defineAppShots} from './harness/appShots';

async function openSharePage({page}) {
  await page.getByRole('tab', {name: 'Share'}).click();
}

function typeQuestion(text: string) {
  return async ({page}) => {
    await openSharePage({page});
    await getButton(page, 'Edit question').click();
    await page.getByRole('textbox').fill(text);
  };
}

defineAppShots({
  standard: {steps: openSharePage, expected: 'Edit question'},
  longest: {
    owner: {handle: 'w'.repeat(20), sendPageHeadline: 'W'.repeat(100)},
    steps: openSharePage,
    expected: 'Edit question',
  },
  copied: {
    async steps({page}) {
      await openSharePage({page});
      await getButton(page, 'Copy').click();
    },
    expected: page => page.getByRole('alert'),
  },
  question: {
    steps: typeQuestion('What should I watch next?'),
    expected: '25/100',
  },
  'question too long': {
    steps: typeQuestion('Tell me everything. '.repeat(6)),
    expected: /too long/,
  },
});
