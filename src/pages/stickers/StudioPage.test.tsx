import {fireEvent, screen, within} from '@testing-library/react-native';

import {openTab, pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';
import {
  layOutStickerPreview,
  PREVIEW_SIZE,
  renderStudioPage,
} from '../../../test/renderStudio';

async function renderMessageSticker() {
  const app = await renderApp({
    owner: {messages: [{text: 'Fav movie?', reply: 'Dune'}]},
  });
  await pressButton(/Fav movie\?/);
  await pressButton('Make sticker');
  await layOutStickerPreview();
  return app;
}

async function renderCustomSticker(text: string) {
  const app = await renderStudioPage();
  await pressButton('Type your own text');
  await app.user.paste(screen.getByLabelText('Sticker text'), text);
  return app;
}

function getSticker() {
  return within(screen.getByLabelText('Sticker preview')).getByRole('img');
}

describe('text', () => {
  it('is the send page headline by default', async () => {
    await renderStudioPage({owner: {sendPageHeadline: 'Ask me anything'}});

    expect(getSticker()).toHaveTextContent(/^Ask me anything.*\/sam_q$/);
  });

  it('has no link label when that is switched off', async () => {
    const {user} = await renderStudioPage();

    await user.press(screen.getByRole('switch', {name: 'Show my link'}));

    expect(getSticker()).toHaveTextContent('Send me an anonymous message');
  });

  it('is a message with its reply', async () => {
    await renderMessageSticker();

    expect(getSticker()).toHaveTextContent(/^Fav movie\?Dune/);
  });

  it('stays the message after a visit to another tab', async () => {
    await renderMessageSticker();
    await openTab('Share');

    await openTab('Studio');

    expect(getSticker()).toHaveTextContent(/^Fav movie\?Dune/);
  });

  it('returns to the link when the message is deleted', async () => {
    await renderMessageSticker();
    await openTab('Inbox');
    await pressButton(/Fav movie\?/);
    await pressButton('Delete');
    await pressButton('Delete message');

    await openTab('Studio');

    expect(getSticker()).toHaveTextContent(/^Send me an anonymous message/);
  });

  it('can omit the reply', async () => {
    const {user} = await renderMessageSticker();

    await pressButton(/^Sticker text/);
    await user.press(screen.getByRole('radio', {name: 'Message'}));

    expect(getSticker()).toHaveAccessibleName('Aurora: Fav movie?');
  });

  it('is custom text exactly as typed', async () => {
    await renderCustomSticker('{{7*7}} $t(key)');

    expect(within(getSticker()).getByText('{{7*7}} $t(key)')).toBeOnTheScreen();
  });

  it('accepts 500 emoji', async () => {
    await renderCustomSticker('😀'.repeat(500));

    expect(screen.getByText('500/500')).toBeOnTheScreen();
    expect(getButton('Done')).toBeEnabled();
  });

  it('refuses 501 characters', async () => {
    await renderCustomSticker('a'.repeat(501));

    expect(screen.getByText('That’s 1 character too long.')).toBeOnTheScreen();
    expect(getButton('Done')).toBeDisabled();
  });

  it('returns to the default when the custom text is blank', async () => {
    await renderCustomSticker(' \n');

    await pressButton('Done');

    expect(getSticker()).toHaveTextContent(/^Send me an anonymous message/);
  });

  it('is replaced by a new source', async () => {
    await renderCustomSticker('Hello');

    await openTab('Share');
    await pressButton('Make sticker for my link');

    expect(getSticker()).toHaveTextContent(/^Send me an anonymous message/);
  });
});

describe('design', () => {
  it('follows a swipe of the preview', async () => {
    await renderStudioPage();

    await fireEvent.scroll(screen.getByLabelText('Sticker preview'), {
      nativeEvent: {contentOffset: {x: PREVIEW_SIZE.width}},
    });

    expect(screen.getByText('Headline · 2 of 32')).toBeOnTheScreen();
  });

  it('is selected from the grid', async () => {
    const {user} = await renderStudioPage();

    await pressButton('See all');
    await user.press(screen.getByRole('radio', {name: 'Daisy'}));

    expect(getSticker()).toHaveAccessibleName(/^Daisy:/);
  });

  it('is remembered after a restart', async () => {
    const {restartApp, user} = await renderStudioPage();
    await user.press(screen.getByRole('radio', {name: 'Tape'}));

    await restartApp();
    await openTab('Studio');

    expect(screen.getByRole('radio', {name: 'Tape'})).toBeChecked();
  });
});
