import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/presses';
import {findButton, getButton, queryButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';

const WATCH_LABEL = 'Watch a short ad for a freeze';

async function renderStreakSheet({owner, switches} = {}) {
  const app = await renderApp({
    owner,
    switches: {platform: 'android', ...switches},
  });
  await pressButton(/streak/);
  return app;
}

it('counts the day after a reply', async () => {
  const {user} = await renderApp({
    owner: {streakDays: 4, messages: [{text: 'Fav movie?'}]},
  });

  await pressButton(/Fav movie\?/);
  await user.paste(screen.getByLabelText('Your reply'), 'Dune');
  await pressButton('Send');
  await pressButton('Back');

  expect(await findButton('5-day streak')).toBeOnTheScreen();
});

it('counts a reply from another phone', async () => {
  const {owner, server} = await renderApp({
    owner: {streakDays: 4, messages: [{id: 'movie', text: 'Fav movie?'}]},
  });
  const otherPhoneApi = server.createApiClient(server.startSession(owner));

  await otherPhoneApi.post('/messages/{id}/reply', {
    path: {id: 'movie'},
    body: {text: 'Dune'},
  });

  expect(await findButton('5-day streak')).toBeOnTheScreen();
});

it.each([
  [{streakDays: 0}, 'Reply to a message today to start one.'],
  [{streakDays: 4}, 'Reply to a message today to make it 5.'],
  [
    {streakDays: 1, hasRepliedToday: true},
    'Today’s done. Reply tomorrow to make it 2.',
  ],
])('names the next step for %j', async (owner, expectedText) => {
  await renderStreakSheet({owner});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers a video at 1 of 2 freezes', async () => {
  await renderStreakSheet({owner: {streakFreezes: 1}});

  expect(screen.getByText('Streak freezes: 1 of 2')).toBeOnTheScreen();
  expect(getButton(WATCH_LABEL)).toBeEnabled();
});

it.each([
  [{owner: {streakFreezes: 2}}, 'That’s as many as you can hold.'],
  [{owner: {adsRemoved: true}}, 'Without ads, you can’t earn new freezes.'],
  [{switches: {platform: 'ios'}}, 'One reply a day'],
  [
    {switches: {platform: 'ios'}, owner: {streakFreezes: 1}},
    'Streak freezes: 1 of 2',
  ],
])('offers no video for %j', async (scenario, expectedText) => {
  await renderStreakSheet(scenario);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(queryButton(WATCH_LABEL)).not.toBeOnTheScreen();
});

it.each(['none', 'fail'])(
  'says that there is no ad when the ad switch is %s',
  async ad => {
    await renderStreakSheet({switches: {ad}});

    expect(screen.getByText(/^No ad right now/)).toBeOnTheScreen();
    expect(getButton(WATCH_LABEL)).toBeDisabled();
  },
);

it('disables the video while offline', async () => {
  const {device} = await renderStreakSheet();

  await act(() => device.setSwitches({network: 'offline'}));

  expect(screen.getByText(/^You can watch when/)).toBeOnTheScreen();
  expect(getButton(WATCH_LABEL)).toBeDisabled();
});

it('shows the server’s reason when the video was withdrawn', async () => {
  const {server} = await renderStreakSheet();
  server.database.ads.video = null;

  await pressButton(WATCH_LABEL);

  expect(
    await screen.findByText('This video is no longer available.'),
  ).toBeOnTheScreen();
});
