import {act, screen} from '@testing-library/react-native';

import {openTab, pressButton} from '../../../test/presses';
import {findButton, getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/timers';

async function renderSharePage() {
  const app = await renderApp({owner: {sendPageHeadline: 'Roast my playlist'}});
  await openTab('Share');
  return app;
}

async function renderHeadlinePage(text) {
  const app = await renderSharePage();
  await pressButton('Edit question');
  await app.user.paste(screen.getByLabelText('Question'), text);
  return app;
}

it('copies the link', async () => {
  const {device} = await renderSharePage();

  await pressButton('Copy');

  expect(device.records.copiedTexts).toEqual(['https://sotto.example/sam_q']);
});

it('opens the share sheet with the link', async () => {
  const {device} = await renderSharePage();

  await pressButton('Share link');

  expect(device.records.sharedLinks).toEqual(['https://sotto.example/sam_q']);
});

it.each([
  [' What should I read? ', 'What should I read?'],
  [' ', 'Send me an anonymous message'],
])('saves the question %j as %j', async (text, expectedHeadline) => {
  await renderHeadlinePage(text);

  await pressButton('Save');

  expect(await findButton('Edit question')).toBeOnTheScreen();
  expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
});

it('refuses a question of more than 100 characters', async () => {
  await renderHeadlinePage('a'.repeat(102));

  expect(screen.getByText('That’s 2 characters too long.')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

it('disables saving the question while offline', async () => {
  const {device} = await renderHeadlinePage('What should I read?');

  await act(() => device.setSwitches({network: 'offline'}));

  expect(getButton('Save')).toBeDisabled();
});

it('leaves an unchanged question without asking', async () => {
  await renderHeadlinePage(' Roast my playlist ');

  await pressButton('Back');

  expect(getButton('Edit question')).toBeOnTheScreen();
});

it('leaves without asking after another phone changes the question', async () => {
  const {owner, server} = await renderSharePage();
  const otherPhoneApi = server.createApiClient(server.startSession(owner));
  await pressButton('Edit question');
  await otherPhoneApi.patch('/account', {
    body: {sendPageHeadline: 'Fav song?'},
  });
  await flushUpdates();

  await pressButton('Back');

  expect(getButton('Edit question')).toBeOnTheScreen();
});

describe('leaving an unsaved question', () => {
  it('keeps the text after Cancel', async () => {
    await renderHeadlinePage('What should I read?');
    await pressButton('Back');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Question')).toHaveDisplayValue(
      'What should I read?',
    );
  });

  it('keeps the saved question after Discard', async () => {
    await renderHeadlinePage('What should I read?');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText('Roast my playlist')).toBeOnTheScreen();
  });
});
