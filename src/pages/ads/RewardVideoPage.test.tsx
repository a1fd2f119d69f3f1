import {act, fireEvent, screen} from '@testing-library/react-native';

import {mockBackButton} from '../../../test/mockBackButton';
import {pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';
import {advanceTime, flushUpdates} from '../../../test/timers';

async function renderRewardVideoPage() {
  const app = await renderApp({switches: {platform: 'android'}});

  async function emitPlayerEvent(handlerName, payload) {
    await act(() => app.device.records.videoPlayer[handlerName](payload));
    await flushUpdates();
  }

  await pressButton('No streak yet');
  await pressButton('Watch a short ad for a freeze');
  return {...app, emitPlayerEvent};
}

it('shows the time left', async () => {
  const {emitPlayerEvent} = await renderRewardVideoPage();

  await emitPlayerEvent('onProgress', 2.4);

  expect(screen.getByRole('timer')).toHaveTextContent(/Reward in 6 s/);
});

it('mutes the video', async () => {
  const {device} = await renderRewardVideoPage();

  await pressButton('Mute');

  expect(device.records.videoPlayer.isMuted).toBe(true);
  expect(getButton('Unmute')).toBeOnTheScreen();
});

it('adds one freeze when the video ends', async () => {
  const {emitPlayerEvent} = await renderRewardVideoPage();

  await emitPlayerEvent('onEnd');

  expect(screen.getByText('Freeze added')).toBeOnTheScreen();
  expect(screen.getByText('Streak freezes: 1 of 2')).toBeOnTheScreen();
});

it('pauses and warns before closing early', async () => {
  const {device} = await renderRewardVideoPage();

  await pressButton('Close');

  expect(screen.getByText(/^You only get the freeze if/)).toBeOnTheScreen();
  expect(device.records.videoPlayer.isPaused).toBe(true);
});

it('warns when Android’s Back button is pressed', async () => {
  const pressBackButton = mockBackButton();
  await renderRewardVideoPage();

  await pressBackButton();

  expect(screen.getByText('Close the video?')).toBeOnTheScreen();
});

it('resumes after Keep watching', async () => {
  const {device} = await renderRewardVideoPage();
  await pressButton('Close');

  await pressButton('Keep watching');

  expect(device.records.videoPlayer.isPaused).toBe(false);
});

it('adds no freeze when closed early', async () => {
  const {owner} = await renderRewardVideoPage();
  await pressButton('Close');

  await pressButton('Close without a freeze');

  expect(screen.getByRole('heading', {name: 'Inbox'})).toBeOnTheScreen();
  expect(owner.account.streakFreezes).toBe(0);
});

it('restarts the video after a playback error', async () => {
  const {emitPlayerEvent} = await renderRewardVideoPage();
  await emitPlayerEvent('onProgress', 5);
  await emitPlayerEvent('onError');

  await pressButton('Retry');

  expect(screen.getByRole('timer')).toHaveTextContent(/Reward in 8 s/);
});

it('keeps the reward when the server is unreachable at the end', async () => {
  const {emitPlayerEvent, server} = await renderRewardVideoPage();
  server.setFaults({'POST /ads/rewards/redeem': 'unreachable'});
  await emitPlayerEvent('onEnd');
  server.setFaults({});

  await pressButton('Retry');

  expect(screen.getByText('Streak freezes: 1 of 2')).toBeOnTheScreen();
});

it('confirms a freeze whose response was lost', async () => {
  const {emitPlayerEvent, owner, server, services} =
    await renderRewardVideoPage();
  server.setFaults({'POST /ads/rewards/redeem': 'unreachable'});
  await emitPlayerEvent('onEnd');
  server.setFaults({});

  await services.api.post('/ads/rewards/redeem', {
    body: {rewardToken: owner.rewardToken},
  });
  await flushUpdates();

  expect(screen.getByText('Freeze added')).toBeOnTheScreen();
});

it('confirms the freeze after a double tap on Retry', async () => {
  const {emitPlayerEvent, server} = await renderRewardVideoPage();
  server.setFaults({'POST /ads/rewards/redeem': 'unreachable'});
  await emitPlayerEvent('onEnd');
  server.setFaults({'POST /ads/rewards/redeem': 'hang'});
  await fireEvent.press(getButton('Retry'));
  await fireEvent.press(getButton('Retry'));

  server.setFaults({});
  await flushUpdates();

  expect(screen.getByText('Freeze added')).toBeOnTheScreen();
});

it('retries when the video ends before the server expects it', async () => {
  const {emitPlayerEvent, server} = await renderRewardVideoPage();
  server.setFaults({
    'POST /ads/rewards/redeem': {status: 422, code: 'video_unfinished'},
  });
  await emitPlayerEvent('onEnd');
  server.setFaults({});

  await advanceTime(1000);

  expect(screen.getByText('Streak freezes: 1 of 2')).toBeOnTheScreen();
});
