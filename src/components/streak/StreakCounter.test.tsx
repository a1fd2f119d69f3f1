import {act, screen} from '@testing-library/react-native';

import {renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/timers';

const WATCH_BUTTON = {name: 'Watch a short ad for a freeze'};

async function openStreakSheet({owner, switches} = {}) {
  const app = await renderApp({
    owner,
    switches: {platform: 'android', ...switches},
  });
  await app.user.press(screen.getByRole('button', {name: /streak/}));
  await flushUpdates();
  return app;
}

it('counts the day after a reply', async () => {
  const {user} = await renderApp({
    owner: {streakDays: 4, messages: [{text: 'Fav movie?'}]},
  });

  await user.press(screen.getByRole('button', {name: /Fav movie\?/}));
  await user.paste(screen.getByLabelText('Your reply'), 'Dune');
  await user.press(screen.getByRole('button', {name: 'Send'}));
  await user.press(screen.getByRole('button', {name: 'Back'}));

  expect(
    await screen.findByRole('button', {name: '5-day streak'}),
  ).toBeOnTheScreen();
});

it.each([
  [{streakDays: 0}, 'Reply to a message today to start one.'],
  [{streakDays: 4}, 'Reply to a message today to make it 5.'],
  [
    {streakDays: 1, hasRepliedToday: true},
    'Today’s done. Reply tomorrow to make it 2.',
  ],
])('names the next step for %j', async (owner, expectedText) => {
  await openStreakSheet({owner});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers a video at 1 of 2 freezes', async () => {
  await openStreakSheet({owner: {streakFreezes: 1}});

  expect(screen.getByText('Streak freezes: 1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', WATCH_BUTTON)).toBeEnabled();
});

it.each([
  [{owner: {streakFreezes: 2}}, 'That’s as many as you can hold.'],
  [{owner: {adsRemoved: true}}, 'You removed ads, freeze videos included.'],
  [{switches: {platform: 'ios'}}, 'One reply a day'],
  [
    {switches: {platform: 'ios'}, owner: {streakFreezes: 1}},
    'Streak freezes: 1 of 2',
  ],
])('offers no video for %j', async (scenario, expectedText) => {
  await openStreakSheet(scenario);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', WATCH_BUTTON)).not.toBeOnTheScreen();
});

it.each(['none', 'fail'])(
  'says that there is no ad when the ad switch is %s',
  async ad => {
    await openStreakSheet({switches: {ad}});

    expect(screen.getByText(/^No ad right now/)).toBeOnTheScreen();
    expect(screen.getByRole('button', WATCH_BUTTON)).toBeDisabled();
  },
);

it('disables the video while offline', async () => {
  const {device} = await openStreakSheet();

  await act(() => device.setSwitches({network: 'offline'}));

  expect(screen.getByText(/^You can watch when/)).toBeOnTheScreen();
  expect(screen.getByRole('button', WATCH_BUTTON)).toBeDisabled();
});

it('shows the server’s reason when the video was withdrawn', async () => {
  const {server, user} = await openStreakSheet();
  server.database.ads.video = null;

  await user.press(screen.getByRole('button', WATCH_BUTTON));

  expect(
    await screen.findByText('This video is no longer available.'),
  ).toBeOnTheScreen();
});
