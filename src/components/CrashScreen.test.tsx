import {screen} from '@testing-library/react-native';

import {getButton} from '../../test/queries';
import {renderApp} from '../../test/renderApp';
import * as tabHeader from './common/TabHeader';

const renderError = new Error('Render failed');

async function renderCrashedApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const renderHeader = jest
    .spyOn(tabHeader, 'TabHeader')
    .mockImplementation(() => {
      throw renderError;
    });
  const app = await renderApp();
  renderHeader.mockRestore();
  return app;
}

it('reports a render error', async () => {
  const {device} = await renderCrashedApp();

  expect(device.records.reportedErrors).toEqual([renderError]);
});

it('hides the splash screen', async () => {
  const {device} = await renderCrashedApp();

  expect(device.records.isSplashScreenVisible).toBe(false);
});

it('shows the app again on Retry', async () => {
  const {user} = await renderCrashedApp();

  await user.press(getButton('Retry'));

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});
