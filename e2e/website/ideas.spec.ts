import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {
  disconnectRequests,
  failRequests,
  hangRequests,
} from '../support/requests';
import {getMessageField} from '../support/sendPage';

const IDEA_URL = '**/prompts/random';

async function requestIdea(page: Page): Promise<string> {
  const responsePromise = page.waitForResponse(IDEA_URL);
  await getButton(page, 'Give me an idea').click();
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

test('disables the button while a prompt loads', async ({sender}) => {
  await hangRequests(sender, IDEA_URL);

  await getButton(sender, 'Give me an idea').click();

  await expect(getButton(sender, 'Give me an idea')).toBeDisabled();
});

test('keeps the typed text when the request fails', async ({sender}) => {
  await getMessageField(sender).fill('Hi Sam!');
  await failRequests(sender, IDEA_URL, 429);

  await getButton(sender, 'Give me an idea').click();

  await expect(sender.getByRole('alert')).toContainText(
    'We couldn’t get an idea.',
  );
  await expect(getMessageField(sender)).toHaveValue('Hi Sam!');
});

test('explains that a prompt needs a connection', async ({sender}) => {
  await disconnectRequests(sender, IDEA_URL);

  await getButton(sender, 'Give me an idea').click();

  await expect(sender.getByRole('alert')).toContainText(
    'Check your connection',
  );
});
