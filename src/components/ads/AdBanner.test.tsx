import {Linking} from 'react-native';

import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp} from '../../../test/renderApp';

const ANDROID = {switches: {platform: 'android'}};
const BANNER = {name: 'Ad · Sotto, Make it a sticker'};

it('shows a banner that is labeled as an ad', async () => {
  await renderApp(ANDROID);

  expect(screen.getByRole('link', BANNER)).toHaveTextContent(/Ad · Sotto/);
});

it('opens the sponsor’s page', async () => {
  const openURL = jest.spyOn(Linking, 'openURL');
  const {user} = await renderApp(ANDROID);

  await user.press(screen.getByRole('link', BANNER));

  expect(openURL).toHaveBeenCalledWith('https://example.com/stickers');
});

it('shows no banner outside the inbox', async () => {
  const {user} = await renderApp(ANDROID);

  await user.press(screen.getByRole('tab', {name: 'Share'}));

  expect(screen.queryByRole('link', BANNER)).not.toBeOnTheScreen();
});

it.each(['none', 'fail'])(
  'hides the slot silently when the ad switch is %s',
  async ad => {
    await renderApp({switches: {platform: 'android', ad}});

    expect(screen.queryByText('Remove ads')).not.toBeOnTheScreen();
    expect(screen.queryByText(/went wrong/)).not.toBeOnTheScreen();
  },
);

it('hides the slot when the image fails to load', async () => {
  await renderApp(ANDROID);

  await fireEvent(screen.getByLabelText('Sotto'), 'error');

  expect(screen.queryByRole('link', BANNER)).not.toBeOnTheScreen();
});

it('requests the banner and the video on Android', async () => {
  const {server, user} = await renderApp(ANDROID);

  await user.press(screen.getByRole('button', {name: 'No streak yet'}));

  expect(server.listRequests('GET /ads/banner')).toHaveLength(1);
  expect(server.listRequests('GET /ads/video')).toHaveLength(1);
});

it.each([
  ['on iOS', {switches: {platform: 'ios'}}],
  ['after ads are removed', {...ANDROID, owner: {adsRemoved: true}}],
])('never requests an ad %s', async (_name, scenario) => {
  const {server, user} = await renderApp(scenario);

  await user.press(screen.getByRole('button', {name: 'No streak yet'}));

  expect(server.listRequests('GET /ads/banner')).toEqual([]);
  expect(server.listRequests('GET /ads/video')).toEqual([]);
});
