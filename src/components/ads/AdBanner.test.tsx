import {Linking} from 'react-native';

import {fireEvent, screen} from '@testing-library/react-native';

import {openTab, pressButton} from '../../../test/presses';
import {renderApp} from '../../../test/renderApp';
import {advanceTime} from '../../../test/timers';

const ANDROID = {switches: {platform: 'android'}};
const BANNER_QUERY = {name: 'Ad · Sotto, Make it a sticker'};

it('shows a banner that is labeled as an ad', async () => {
  await renderApp(ANDROID);

  expect(screen.getByRole('link', BANNER_QUERY)).toHaveTextContent(
    /Ad · Sotto/,
  );
});

it('opens the sponsor’s page', async () => {
  const {user} = await renderApp(ANDROID);

  await user.press(screen.getByRole('link', BANNER_QUERY));

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/stickers');
});

it('shows no banner outside the inbox', async () => {
  await renderApp(ANDROID);

  await openTab('Share');

  expect(screen.queryByRole('link', BANNER_QUERY)).not.toBeOnTheScreen();
});

it.each(['none', 'fail'])(
  'hides the slot silently when the ad switch is %s',
  async ad => {
    await renderApp({switches: {platform: 'android', ad}});

    expect(screen.queryByText('Remove ads')).not.toBeOnTheScreen();
    expect(screen.queryByText(/went wrong/)).not.toBeOnTheScreen();
  },
);

it('returns online while only the ad route fails', async () => {
  await renderApp({...ANDROID, faults: {'GET /ads/banner': {status: 500}}});

  await advanceTime(10_000);

  expect(screen.queryByText('You’re offline.')).not.toBeOnTheScreen();
});

it('hides the slot when the image fails to load', async () => {
  await renderApp(ANDROID);

  await fireEvent(screen.getByLabelText('Sotto'), 'error');

  expect(screen.queryByRole('link', BANNER_QUERY)).not.toBeOnTheScreen();
});

it.each(['GET /ads/banner', 'GET /ads/video'])(
  'sends %s once on Android',
  async route => {
    const {server} = await renderApp(ANDROID);

    await pressButton('No streak yet');

    expect(server.listRequests(route)).toHaveLength(1);
  },
);

it.each([
  ['on iOS', {switches: {platform: 'ios'}}],
  ['after ads are removed', {...ANDROID, owner: {adsRemoved: true}}],
])('never requests an ad %s', async (_name, scenario) => {
  const {server} = await renderApp(scenario);

  await pressButton('No streak yet');

  expect(server.listRequests('GET /ads/banner')).toEqual([]);
  expect(server.listRequests('GET /ads/video')).toEqual([]);
});
