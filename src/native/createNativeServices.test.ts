import {mockPlatform} from '../../test/mockPlatform';
import {createNativeServices} from './createNativeServices';

jest.mock('./billing', () => ({createPlayBilling: () => ({})}));
jest.mock('./clipboard', () => ({}));
jest.mock('./crashReporter', () => ({createCrashReporter: () => ({})}));
jest.mock('./fileStore', () => ({}));
jest.mock('./gallery', () => ({}));
jest.mock('./networkMonitor', () => ({createNetworkMonitor: () => ({})}));
jest.mock('./shareSheet', () => ({}));
jest.mock('./splashScreen', () => ({}));
jest.mock('./storage/openStores', () => ({openStores: async () => ({})}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-background-fetch', () => ({}));

describe.each(['adSlot', 'billing', 'foregroundService'])('%s', serviceName => {
  it('exists on Android', async () => {
    mockPlatform('android');

    const services = await createNativeServices('https://sotto.example');

    expect(services[serviceName]).toEqual(expect.anything());
  });

  it('is null on iOS', async () => {
    mockPlatform('ios');

    const services = await createNativeServices('https://sotto.example');

    expect(services[serviceName]).toBeNull();
  });
});
