import {act, screen} from '@testing-library/react-native';
import {addSeconds} from 'date-fns/addSeconds';

import {SCENARIO_START_TIME} from '../../../dev/scenario';
import {pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';
import {advanceTime} from '../../../test/timers';

function renderPausedInbox(remainingSeconds: number) {
  const pausedUntil = addSeconds(
    SCENARIO_START_TIME,
    remainingSeconds,
  ).toISOString();
  return renderApp({owner: {pauseDuration: '1h', pausedUntil}});
}

it.each([
  ['1h', /^Until .+ today$/],
  ['24h', /^Until .+ tomorrow$/],
  ['indefinite', /^Until you resume$/],
] as const)(
  'says when a pause of duration %s ends',
  async (pauseDuration, expectedText) => {
    await renderApp({owner: {pauseDuration}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('disappears on Resume', async () => {
  await renderPausedInbox(60);

  await pressButton('Resume');

  expect(screen.queryByText('Your link is paused')).not.toBeOnTheScreen();
});

it('disappears when the pause expires', async () => {
  await renderPausedInbox(5);
  const bannerTitle = screen.getByText('Your link is paused');

  await advanceTime(5000);

  expect(bannerTitle).not.toBeOnTheScreen();
});

it('disables Resume while offline', async () => {
  const {device} = await renderPausedInbox(60);

  await act(() => device.setSwitches({network: 'offline'}));

  expect(getButton('Resume')).toBeDisabled();
});
