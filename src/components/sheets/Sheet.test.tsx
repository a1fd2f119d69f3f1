import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';

import {mockBackButton} from '../../../test/mockBackButton';
import {pressButton} from '../../../test/presses';
import {renderApp} from '../../../test/renderApp';

async function renderSheetOverMessagePage() {
  const pressBackButton = mockBackButton();
  await renderApp({owner: {messages: [{text: 'Fav movie?'}]}});
  await pressButton(/Fav movie/);
  await pressButton('Delete');
  return {pressBackButton};
}

it('hides the page behind it from accessibility', async () => {
  await renderSheetOverMessagePage();

  const replyField = screen.getByLabelText('Your reply', {
    includeHiddenElements: true,
  });

  expect(isHiddenFromAccessibility(replyField)).toBe(true);
});

describe('Android’s Back button', () => {
  it('closes the sheet and keeps its page open', async () => {
    const {pressBackButton} = await renderSheetOverMessagePage();
    const sheetTitle = screen.getByText('Delete this message?');

    await pressBackButton();

    expect(sheetTitle).not.toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Message'})).toBeOnTheScreen();
  });

  it('closes the page on the second press', async () => {
    const {pressBackButton} = await renderSheetOverMessagePage();
    await pressBackButton();

    await pressBackButton();

    expect(screen.getByRole('heading', {name: 'Inbox'})).toBeOnTheScreen();
  });
});
