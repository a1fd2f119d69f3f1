import {screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';

async function renderClaimHandlePage(text) {
  const app = await renderApp({
    owner: {handle: null},
    otherOwners: [{email: 'other@example.com', handle: 'taken'}],
  });
  await app.user.paste(screen.getByLabelText('Handle'), text);
  return app;
}

it.each([' Sam_Q ', '@sam_q'])('previews the link of %j', async text => {
  await renderClaimHandlePage(text);

  expect(await screen.findByText('It’s available')).toBeOnTheScreen();
  expect(screen.getByText('sotto.example/sam_q')).toBeOnTheScreen();
});

it.each([
  ['sa', 'Use at least 3 characters.'],
  ['a'.repeat(21), 'Use at most 20 characters.'],
  ['sam.q', 'Use only a–z, numbers and underscores.'],
  ['taken', 'That handle is taken.'],
])('refuses %j', async (text, expectedMessage) => {
  await renderClaimHandlePage(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

it('opens the Inbox after Save', async () => {
  const {owner} = await renderClaimHandlePage(' Sam_Q ');

  await pressButton('Save');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  expect(owner.account.handle).toBe('sam_q');
});

it('stops calling a handle available after another owner claims it', async () => {
  const {server} = await renderClaimHandlePage('sam_q');
  await screen.findByText('It’s available');
  server.seedOwner({handle: 'sam_q'});

  await pressButton('Save');

  expect(screen.queryByText('It’s available')).not.toBeOnTheScreen();
});
