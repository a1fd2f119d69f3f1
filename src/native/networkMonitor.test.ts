import NetInfo from '@react-native-community/netinfo';

import {createNetworkMonitor} from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it.each([
  {isConnected: true, expected: true},
  {isConnected: false, expected: false},
  {isConnected: null, expected: true},
])(
  'reports $expected when isConnected is $isConnected',
  ({isConnected, expected}) => {
    const listener = jest.fn();
    createNetworkMonitor().subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({isConnected});

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

it('disables the third-party reachability request', () => {
  createNetworkMonitor();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
