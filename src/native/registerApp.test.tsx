import {AppRegistry, Text} from 'react-native';

import {render, screen} from '@testing-library/react-native';

import type {PhoneServices} from '@sotto/lib/services/services';

import {mockPlatform} from '../../test/mockPlatform';
import {prepareApp} from '../../test/renderApp';
import {flushUpdates} from '../../test/timers';
import {registerHeadlessFetch} from './notifications/backgroundFetch';
import {registerApp} from './registerApp';

jest.mock('./notifications/backgroundFetch', () => ({
  registerHeadlessFetch: jest.fn(),
}));

function TestApp({services}: {services: PhoneServices}) {
  return <Text>{services.api.baseUrl}</Text>;
}

async function renderRegisteredRoot() {
  const [, getRoot] = jest.mocked(AppRegistry.registerComponent).mock.lastCall;
  const Root = getRoot();
  await render(<Root />);
  await flushUpdates();
}

beforeEach(() => {
  jest.spyOn(AppRegistry, 'registerComponent');
});

it('gives the screens and the headless task the same services', async () => {
  const {server, services} = prepareApp();
  const createServices = jest.fn(async () => services);
  registerApp(TestApp, createServices);

  await jest.mocked(registerHeadlessFetch).mock.lastCall?.[0]();
  await renderRegisteredRoot();

  expect(server.listRequests('GET /push/pending')).toHaveLength(1);
  expect(createServices).toHaveBeenCalledTimes(1);
});

it('renders after a launch on which the Keychain was locked', async () => {
  const {services} = prepareApp();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  registerApp(
    TestApp,
    jest.fn(async () => services).mockRejectedValueOnce(new Error('Locked')),
  );
  await flushUpdates();

  await renderRegisteredRoot();

  expect(screen.getByText(services.api.baseUrl)).toBeOnTheScreen();
});

it.each([
  ['ios', true],
  ['android', false],
])(
  'on %s, a launch without a screen sets isBackgroundFetchRunning to %s',
  async (os, expected) => {
    mockPlatform(os);
    const {device, services} = prepareApp();
    services.accountStore.setItem('pushToken', 'token');

    registerApp(TestApp, async () => services);
    await flushUpdates();

    expect(device.records.isBackgroundFetchRunning).toBe(expected);
  },
);

it('does not resume background fetch while notifications are off', async () => {
  mockPlatform('ios');
  const {device, services} = prepareApp();

  registerApp(TestApp, async () => services);
  await flushUpdates();

  expect(device.records.isBackgroundFetchRunning).toBe(false);
});

it('deletes the files of earlier exports when the screens start', async () => {
  const {device, services} = prepareApp();
  await services.fileStore.writeFile('', 'sticker.png');
  registerApp(TestApp, async () => services);

  await renderRegisteredRoot();

  expect(device.records.temporaryFileUris).toEqual([]);
});
