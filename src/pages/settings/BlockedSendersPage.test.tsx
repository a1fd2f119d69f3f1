import {act, screen} from '@testing-library/react-native';

import {renderSetting} from '../../../test/renderSettings';

function renderBlockedSenders(blockedSenderCount: number) {
  return renderSetting(/^Blocked senders/, {owner: {blockedSenderCount}});
}

it.each([
  [0, 'Nobody is blocked'],
  [1, '1 active block'],
  [3, '3 active blocks'],
])('describes a count of %i as "%s"', async (blockedSenderCount, name) => {
  await renderBlockedSenders(blockedSenderCount);

  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
});

it('unblocks all senders after confirmation', async () => {
  const {user} = await renderBlockedSenders(3);

  await user.press(screen.getByRole('button', {name: 'Unblock all'}));
  await user.press(screen.getByRole('button', {name: 'Unblock everyone'}));

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it('keeps the blocks when the confirmation is canceled', async () => {
  const {owner, user} = await renderBlockedSenders(3);

  await user.press(screen.getByRole('button', {name: 'Unblock all'}));
  await user.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(owner.account.blockedSenderCount).toBe(3);
});

it('disables Unblock all while offline', async () => {
  const {device} = await renderBlockedSenders(3);

  await act(() => device.setSwitches({network: 'offline'}));

  expect(screen.getByRole('button', {name: 'Unblock all'})).toBeDisabled();
});
