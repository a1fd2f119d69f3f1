import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {clickButton, disconnectRequests, getMessageField} from './actions';

async function requestIdea(page: Page): Promise<string> {
  const responsePromise = page.waitForResponse('**/prompts/random');
  await clickButton(page, 'Give me an idea');
  const {text} = await (await responsePromise).json();
  return text;
}

test('fills an empty field with a prompt', async ({sender}) => {
  const idea = await requestIdea(sender);

  await expect(getMessageField(sender)).toHaveValue(idea);
});

test('adds the prompt below typed text', async ({sender}) => {
  await getMessageField(sender).fill('Hi Sam!');

  const idea = await requestIdea(sender);

  await expect(getMessageField(sender)).toHaveValue(`Hi Sam!\n${idea}`);
});

test('replaces the previous prompt', async ({sender}) => {
  await getMessageField(sender).fill('Hi Sam!');
  await requestIdea(sender);

  const idea = await requestIdea(sender);

  await expect(getMessageField(sender)).toHaveValue(`Hi Sam!\n${idea}`);
});

test('keeps a prompt that the sender edited', async ({sender}) => {
  const firstIdea = await requestIdea(sender);
  await expect(getMessageField(sender)).toHaveValue(firstIdea);
  await getMessageField(sender).fill(`${firstIdea} Be honest.`);

  const secondIdea = await requestIdea(sender);

  await expect(getMessageField(sender)).toHaveValue(
    `${firstIdea} Be honest.\n${secondIdea}`,
  );
});

test('explains that a prompt needs a connection', async ({sender}) => {
  await disconnectRequests(sender, '**/prompts/random');

  await clickButton(sender, 'Give me an idea');

  await expect(sender.getByRole('alert')).toContainText(
    'Check your connection',
  );
});
