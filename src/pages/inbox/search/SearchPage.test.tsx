import {act, screen} from '@testing-library/react-native';

import {getButton} from '../../../../test/queries';
import {renderApp} from '../../../../test/renderApp';

async function searchFor(text, faults = {}) {
  const app = await renderApp({
    owner: {
      messages: [{text: 'Fav song?'}, {text: 'Fav movie?', reply: 'Dune'}],
    },
  });
  app.server.setFaults(faults);
  await app.user.press(getButton('Search'));
  await app.user.paste(screen.getByRole('searchbox'), text);
  return app;
}

it('finds a message by its reply', async () => {
  await searchFor(' dune ');

  expect(await screen.findByText('Fav movie?')).toBeOnTheScreen();
  expect(screen.queryByText('Fav song?')).not.toBeOnTheScreen();
});

it('quotes a query with no results as typed', async () => {
  await searchFor('$t(common.back) <b>');

  expect(
    await screen.findByText('“$t(common.back) <b>”', {exact: false}),
  ).toBeOnTheScreen();
});

it('offers Retry after a refusal', async () => {
  await searchFor('dune', {'GET /messages': {status: 429}});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

it('says that it needs a connection', async () => {
  const {device} = await searchFor('dune');

  await act(() => device.setSwitches({network: 'offline'}));

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});
