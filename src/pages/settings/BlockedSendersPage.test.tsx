import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderSetting} from '../../../test/renderSettings';

function renderBlockedSendersPage(blockedSenderCount: number) {
  return renderSetting(/^Blocked senders/, {owner: {blockedSenderCount}});
}

it.each([
  [0, 'Nobody is blocked'],
  [1, '1 active block'],
  [3, '3 active blocks'],
])('describes a count of %i as "%s"', async (blockedSenderCount, name) => {
  await renderBlockedSendersPage(blockedSenderCount);

  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
});

it('unblocks all senders after confirmation', async () => {
  await renderBlockedSendersPage(3);

  await pressButton('Unblock all');
  await pressButton('Unblock everyone');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it('keeps the blocks when the confirmation is canceled', async () => {
  const {owner} = await renderBlockedSendersPage(3);

  await pressButton('Unblock all');
  await pressButton('Cancel');

  expect(owner.account.blockedSenderCount).toBe(3);
});

it('disables Unblock all while offline', async () => {
  const {device} = await renderBlockedSendersPage(3);

  await act(() => device.setSwitches({network: 'offline'}));

  expect(getButton('Unblock all')).toBeDisabled();
});
