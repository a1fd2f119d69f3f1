import {AppState} from 'react-native';

import {act} from '@testing-library/react-native';

import {closeApp, renderApp} from '../../../test/renderApp';

// Android's foreground service keeps JavaScript running after the activity is destroyed.
it('registers the phone when the app became active before it mounted again', async () => {
  const {device, launchApp} = await renderApp({
    switches: {notificationPermission: 'granted'},
  });
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(() => listener('background'));
  await closeApp();
  device.setRecords({pushCalls: []});
  AppState.currentState = 'active';

  await launchApp();

  expect(device.records.pushCalls).toContainEqual(
    expect.objectContaining({method: 'register'}),
  );
});
