import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {getButton, getField} from '../support/locators';
import {openTab} from '../support/navigation';
import {setHeadline} from '../support/ownerApi';
import {failRequests, hangRequests} from '../support/requests';
import {MARKUP_TEXT} from '../support/sampleMessages';

const ACCOUNT_URL = '**/account';
const DEFAULT_HEADLINE = 'Send me an anonymous message';
const QUESTION = 'What should I watch next?';

async function saveQuestion(app: Page, text: string): Promise<void> {
  await getField(app, 'Question').fill(text);
  await getButton(app, 'Save').click();
}

test.beforeEach(({owner}) => setHeadline(owner, 'Roast my playlist'));
test.beforeEach(async ({app}) => {
  await openTab(app, 'Share');
  await getButton(app, 'Edit question').click();
});

for (const [name, text, expectedHeadline] of [
  ['the saved question', QUESTION, QUESTION],
  ['markup as typed', MARKUP_TEXT, MARKUP_TEXT],
  ['the default for an empty question', '', DEFAULT_HEADLINE],
  ['the default for an invisible question', '\u200b', DEFAULT_HEADLINE],
]) {
  test(`the send page shows ${name}`, async ({app, owner, page}) => {
    await saveQuestion(app, text);
    await expect(app.getByText('Question saved')).toBeVisible();

    await page.goto(owner.link);

    await expect(page.getByRole('heading')).toHaveText(expectedHeadline);
  });
}

test('the link sticker shows the saved question', async ({app}) => {
  await saveQuestion(app, QUESTION);

  await getButton(app, 'Make sticker for my link').click();

  await expect(
    app.getByRole('img', {name: `Aurora: ${QUESTION}`}),
  ).toBeVisible();
});

test('Save is busy during the request', async ({app}) => {
  await hangRequests(app, ACCOUNT_URL);

  await saveQuestion(app, QUESTION);

  await expect(getButton(app, 'Save')).toHaveAttribute('aria-busy', 'true');
});

test('a failed request keeps the typed question', async ({app}) => {
  await failRequests(app, ACCOUNT_URL, 429);

  await saveQuestion(app, QUESTION);

  await expect(app.getByText('Try again later')).toBeVisible();
  await expect(getField(app, 'Question')).toHaveValue(QUESTION);
});

test('Save is disabled while offline', async ({app, device}) => {
  await getField(app, 'Question').fill(QUESTION);

  await device.setSwitches({network: 'offline'});

  await expect(getButton(app, 'Save')).toBeDisabled();
  await expect(app.getByText('when you’re back online.')).toBeVisible();
});
