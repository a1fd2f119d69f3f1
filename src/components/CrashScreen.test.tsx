import {screen} from '@testing-library/react-native';

import {pressButton} from '../../test/presses';
import {renderApp} from '../../test/renderApp';
import * as tabHeader from './common/TabHeader';

const RENDER_ERROR = new Error('Render failed');

async function renderCrashedApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const renderHeader = jest
    .spyOn(tabHeader, 'TabHeader')
    .mockImplementation(() => {
      throw RENDER_ERROR;
    });
  const app = await renderApp();
  renderHeader.mockRestore();
  return app;
}

it('reports a render error', async () => {
  const {device} = await renderCrashedApp();

  expect(device.records.reportedErrors).toEqual([RENDER_ERROR]);
});

it('hides the splash screen', async () => {
  const {device} = await renderCrashedApp();

  expect(device.records.isSplashScreenVisible).toBe(false);
});

it('shows the app again on Retry', async () => {
  await renderCrashedApp();

  await pressButton('Retry');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});
