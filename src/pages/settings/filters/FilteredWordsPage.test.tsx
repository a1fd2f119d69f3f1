import {act, screen} from '@testing-library/react-native';

import type {Scenario} from '../../../../dev/scenario';
import {pressButton} from '../../../../test/presses';
import {getButton} from '../../../../test/queries';
import {renderSetting} from '../../../../test/renderSettings';

const ONE_TERM = {owner: {filterTerms: ['idiot']}};

function renderFilteredWordsPage(scenario?: Scenario) {
  return renderSetting(/^Filtered words/, scenario);
}

function getTermField() {
  return screen.getByLabelText('Word, phrase or emoji');
}

async function renderSubmittedTerm(term: string, scenario?: Scenario) {
  const app = await renderFilteredWordsPage(scenario);
  await app.user.paste(getTermField(), term);
  await pressButton('Add');
  return app;
}

it('lists an added term', async () => {
  await renderSubmittedTerm(' go away ');

  expect(getButton('Remove go away')).toBeOnTheScreen();
});

it('clears the field after adding a term', async () => {
  await renderSubmittedTerm('idiot');

  expect(getTermField()).toHaveDisplayValue('');
});

it('counts the length in code points', async () => {
  await renderSubmittedTerm('😀'.repeat(50));

  expect(screen.getByText('1 of 200')).toBeOnTheScreen();
});

it.each(['"loser"', ' “loser” ', 'loser,', ', loser'])(
  'adds %j as the bare word',
  async term => {
    await renderSubmittedTerm(term);

    expect(getButton('Remove loser')).toBeOnTheScreen();
  },
);

it('adds a phrase that has a comma', async () => {
  await renderSubmittedTerm('shut up, loser');

  expect(getButton('Remove shut up, loser')).toBeOnTheScreen();
});

it.each(['ugly, stupid', '🤡,🐷', 'ugly, go away, stupid'])(
  'asks for one term at a time when given %j',
  async list => {
    await renderSubmittedTerm(list);

    expect(
      screen.getByText(/^Add one word or phrase at a time/),
    ).toBeOnTheScreen();
  },
);

it.each(['$t(common.save)', '{{term}}', '<b>'])(
  'shows the term %s as typed',
  async term => {
    await renderSubmittedTerm(term);

    expect(screen.getByText(`Added “${term}”`)).toBeOnTheScreen();
  },
);

it.each([
  ['blank', ' ', 'Enter a word, phrase or emoji.'],
  ['long', 'a'.repeat(51), 'That’s 1 character too long.'],
  ['duplicate', 'IDIOT', 'That’s already on your list.'],
])(
  'refuses a %s term and keeps the input',
  async (_kind, term, expectedMessage) => {
    await renderSubmittedTerm(term, ONE_TERM);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getTermField()).toHaveProp('value', term);
  },
);

it('refuses a term when the list is full', async () => {
  const filterTerms = Array.from({length: 200}, (_, index) => `term ${index}`);

  await renderSubmittedTerm('idiot', {owner: {filterTerms}});

  expect(screen.getByRole('alert')).toHaveTextContent(/Your list is full/);
});

it('keeps text that is typed while a term is being added', async () => {
  const {server, user} = await renderSubmittedTerm('idiot', {
    faults: {'POST /filter-terms': 'hang'},
  });
  await user.paste(getTermField(), 'loser');

  server.setFaults({});
  await screen.findByText('Added “idiot”');

  expect(getTermField()).toHaveDisplayValue('loser');
});

it('removes a term', async () => {
  await renderFilteredWordsPage(ONE_TERM);

  await pressButton('Remove idiot');

  expect(await screen.findByText('Your list is empty')).toBeOnTheScreen();
});

it('shows a skeleton while the list loads', async () => {
  await renderFilteredWordsPage({faults: {'GET /filter-terms': 'hang'}});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const {server} = await renderFilteredWordsPage({
    ...ONE_TERM,
    faults: {'GET /filter-terms': {status: 429}},
  });
  server.setFaults({});

  await pressButton('Retry');

  expect(await screen.findByText('idiot')).toBeOnTheScreen();
});

it('switches the safety filter off', async () => {
  const {owner, user} = await renderFilteredWordsPage();

  await user.press(
    screen.getByRole('switch', {name: 'Safety filter', checked: true}),
  );
  await screen.findByRole('switch', {name: 'Safety filter', checked: false});

  expect(owner.account.safetyFilterOn).toBe(false);
});

it.each([
  ['button', 'Add'],
  ['button', 'Remove idiot'],
  ['switch', 'Safety filter'],
])('disables the %s "%s" while offline', async (role, name) => {
  const {device, user} = await renderFilteredWordsPage(ONE_TERM);
  await user.paste(getTermField(), 'loser');

  await act(() => device.setSwitches({network: 'offline'}));

  expect(screen.getByRole(role, {name})).toBeDisabled();
});
