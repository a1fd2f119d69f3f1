import {act, screen} from '@testing-library/react-native';

import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';

async function openSharePage() {
  const app = await renderApp({owner: {sendPageHeadline: 'Roast my playlist'}});
  await app.user.press(screen.getByRole('tab', {name: 'Share'}));
  return app;
}

async function typeQuestion(text) {
  const app = await openSharePage();
  await app.user.press(getButton('Edit question'));
  await app.user.paste(screen.getByLabelText('Question'), text);
  return app;
}

it('copies the link', async () => {
  const {user, device} = await openSharePage();

  await user.press(getButton('Copy'));

  expect(device.records.copiedTexts).toEqual(['https://sotto.example/sam_q']);
});

it('opens the share sheet with the link', async () => {
  const {user, device} = await openSharePage();

  await user.press(getButton('Share link'));

  expect(device.records.sharedLinks).toEqual(['https://sotto.example/sam_q']);
});

it.each([
  [' What should I read? ', 'What should I read?'],
  [' ', 'Send me an anonymous message'],
])('saves the question %j as %j', async (text, expectedHeadline) => {
  const {user} = await typeQuestion(text);

  await user.press(getButton('Save'));

  expect(
    await screen.findByRole('button', {name: 'Edit question'}),
  ).toBeOnTheScreen();
  expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
});

it('refuses a question of more than 100 characters', async () => {
  await typeQuestion('a'.repeat(102));

  expect(screen.getByText('That’s 2 characters too long.')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

it('disables saving the question while offline', async () => {
  const {device} = await typeQuestion('What should I read?');

  await act(() => device.setSwitches({network: 'offline'}));

  expect(getButton('Save')).toBeDisabled();
});
