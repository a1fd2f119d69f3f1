import {act, screen} from '@testing-library/react-native';

import prompts from '../../../assets/data/prompts.json';
import {renderApp} from '../../../test/renderApp';
import {layOutStickerPreview} from '../../../test/stickers';
import {flushUpdates} from '../../../test/timers';

async function renderPromptsPage() {
  const app = await renderApp();
  await app.user.press(screen.getByRole('tab', {name: 'Prompts'}));
  await flushUpdates();
  return app;
}

function getPromptText() {
  return screen.getByRole('heading', {name: /\?/}).children.join('');
}

it('replaces the prompt on Spin', async () => {
  const {user} = await renderPromptsPage();
  const previousText = getPromptText();

  await user.press(screen.getByRole('button', {name: 'Spin'}));

  expect(getPromptText()).not.toBe(previousText);
});

it('spins within the selected category', async () => {
  const {user} = await renderPromptsPage();

  await user.press(screen.getByRole('tab', {name: 'Food'}));
  await user.press(screen.getByRole('button', {name: 'Spin'}));

  const text = getPromptText();
  expect(prompts.find(prompt => prompt.text === text)?.category).toBe('food');
});

it('copies the prompt', async () => {
  const {device, user} = await renderPromptsPage();

  await user.press(screen.getByRole('button', {name: 'Copy'}));

  expect(await screen.findByText('Prompt copied')).toBeOnTheScreen();
  expect(device.records.copiedTexts).toEqual([getPromptText()]);
});

it('opens the studio with the prompt', async () => {
  const {user} = await renderPromptsPage();
  const text = getPromptText();

  await user.press(screen.getByRole('button', {name: 'Make sticker'}));
  await layOutStickerPreview();

  expect(screen.getByRole('img', {name: `Aurora: ${text}`})).toBeOnTheScreen();
});

it('saves the prompt as the send page headline', async () => {
  const {owner, user} = await renderPromptsPage();

  await user.press(screen.getByRole('button', {name: 'Use as my question'}));

  expect(await screen.findByText('Your question')).toBeOnTheScreen();
  expect(owner.account.sendPageHeadline).toBe(getPromptText());
});

it('shows why the server refused the headline', async () => {
  const {server, user} = await renderPromptsPage();
  server.setFaults({'PATCH /account': {status: 429}});

  await user.press(screen.getByRole('button', {name: 'Use as my question'}));

  expect(await screen.findByText('Try again later')).toBeOnTheScreen();
});

it('spins while offline', async () => {
  const {device, user} = await renderPromptsPage();
  const previousText = getPromptText();
  await act(() => device.setSwitches({network: 'offline'}));

  await user.press(screen.getByRole('button', {name: 'Spin'}));

  expect(getPromptText()).not.toBe(previousText);
});

it('disables "Use as my question" while offline, and says why', async () => {
  const {device} = await renderPromptsPage();

  await act(() => device.setSwitches({network: 'offline'}));

  expect(
    screen.getByRole('button', {name: 'Use as my question'}),
  ).toBeDisabled();
  expect(
    screen.getByText('Reconnect to change your question.'),
  ).toBeOnTheScreen();
});
