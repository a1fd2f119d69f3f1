import {act, screen} from '@testing-library/react-native';

import prompts from '../../../assets/data/prompts.json';
import {openTab, pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';
import {layOutStickerPreview} from '../../../test/renderStudio';

async function renderPromptsPage() {
  const app = await renderApp();
  await openTab('Prompts');
  return app;
}

function getPromptText() {
  return screen.getByRole('heading', {name: /\?/}).children.join('');
}

it('replaces the prompt on Spin', async () => {
  await renderPromptsPage();
  const previousText = getPromptText();

  await pressButton('Spin');

  expect(getPromptText()).not.toBe(previousText);
});

it('spins within the selected category', async () => {
  await renderPromptsPage();

  await openTab('Food');
  await pressButton('Spin');

  const text = getPromptText();
  expect(prompts.find(prompt => prompt.text === text)?.category).toBe('food');
});

it('copies the prompt', async () => {
  const {device} = await renderPromptsPage();

  await pressButton('Copy');

  expect(await screen.findByText('Prompt copied')).toBeOnTheScreen();
  expect(device.records.copiedTexts).toEqual([getPromptText()]);
});

it('opens the studio with the prompt', async () => {
  await renderPromptsPage();
  const text = getPromptText();

  await pressButton('Make sticker');
  await layOutStickerPreview();

  expect(screen.getByRole('img', {name: `Aurora: ${text}`})).toBeOnTheScreen();
});

it('saves the prompt as the send page headline', async () => {
  const {owner} = await renderPromptsPage();

  await pressButton('Use as my question');

  expect(await screen.findByText('Your question')).toBeOnTheScreen();
  expect(owner.account.sendPageHeadline).toBe(getPromptText());
});

it('shows why the server refused the headline', async () => {
  const {server} = await renderPromptsPage();
  server.setFaults({'PATCH /account': {status: 429}});

  await pressButton('Use as my question');

  expect(await screen.findByText('Try again later')).toBeOnTheScreen();
});

it('spins while offline', async () => {
  const {device} = await renderPromptsPage();
  const previousText = getPromptText();
  await act(() => device.setSwitches({network: 'offline'}));

  await pressButton('Spin');

  expect(getPromptText()).not.toBe(previousText);
});

it('disables "Use as my question" while offline, and says why', async () => {
  const {device} = await renderPromptsPage();

  await act(() => device.setSwitches({network: 'offline'}));

  expect(getButton('Use as my question')).toBeDisabled();
  expect(screen.getByText('You can’t change your question.')).toBeOnTheScreen();
});
