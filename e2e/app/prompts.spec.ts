import type {Locator, Page} from '@playwright/test';

import prompts from '../../assets/data/prompts.json';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {openTab} from '../support/navigation';

const BUNDLED_TEXTS = new Set(prompts.map(prompt => prompt.text));

function getPrompt(app: Page): Locator {
  return app.getByRole('heading', {name: '?'});
}

async function spinRoulette(app: Page, spinCount: number): Promise<string[]> {
  const texts: string[] = [];
  while (texts.length < spinCount) {
    const previousText = await getPrompt(app).innerText();
    await getButton(app, 'Spin').click();
    await expect(getPrompt(app)).not.toHaveText(previousText);
    texts.push(await getPrompt(app).innerText());
  }
  return texts;
}

test.beforeEach(({app}) => openTab(app, 'Prompts'));

test('acceptance 8: ten spins show ten different bundled prompts', async ({
  app,
}) => {
  const texts = await spinRoulette(app, 10);

  expect(texts.filter(text => !BUNDLED_TEXTS.has(text))).toEqual([]);
  expect(new Set(texts).size).toBe(10);
});

test('a prompt becomes the headline of the send page', async ({
  app,
  owner,
  page,
}) => {
  const text = await getPrompt(app).innerText();

  await getButton(app, 'Use as my question').click();
  await expect(app.getByText('Your link now asks this question')).toBeVisible();
  await page.goto(owner.link);

  await expect(page.getByRole('heading')).toHaveText(text);
});
