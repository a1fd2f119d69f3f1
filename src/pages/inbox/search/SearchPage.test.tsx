import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../../../test/presses';
import {findButton} from '../../../../test/queries';
import {renderApp} from '../../../../test/renderApp';

async function renderSearchPage(text, faults = {}) {
  const app = await renderApp({
    owner: {
      messages: [{text: 'Fav song?'}, {text: 'Fav movie?', reply: 'Dune'}],
    },
  });
  app.server.setFaults(faults);
  await pressButton('Search');
  await app.user.paste(screen.getByRole('searchbox'), text);
  return app;
}

it('finds a message by its reply', async () => {
  await renderSearchPage(' dune ');

  expect(await screen.findByText('Fav movie?')).toBeOnTheScreen();
  expect(screen.queryByText('Fav song?')).not.toBeOnTheScreen();
});

it('shows the reply in its result', async () => {
  await renderSearchPage('dune');

  expect(await screen.findByText('You: Dune')).toBeOnTheScreen();
});

it('quotes a query with no results as typed', async () => {
  await renderSearchPage('$t(common.back) <b>');

  expect(
    await screen.findByText('“$t(common.back) <b>”', {exact: false}),
  ).toBeOnTheScreen();
});

it('offers Retry after a refusal', async () => {
  await renderSearchPage('dune', {'GET /messages': {status: 429}});

  expect(await findButton('Retry')).toBeOnTheScreen();
});

it('says that it needs a connection', async () => {
  const {device} = await renderSearchPage('dune');

  await act(() => device.setSwitches({network: 'offline'}));

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});
