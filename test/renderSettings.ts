import {screen} from '@testing-library/react-native';

import type {Scenario} from '../dev/scenario';
import {renderApp} from './renderApp';
import {flushUpdates} from './timers';

export async function renderSettingsTab(scenario?: Scenario) {
  const app = await renderApp(scenario);
  await app.user.press(screen.getByRole('tab', {name: 'Settings'}));
  await flushUpdates();
  return app;
}

/** Opens the page or sheet behind the Settings row that is named `rowName`. */
export async function renderSetting(
  rowName: string | RegExp,
  scenario?: Scenario,
) {
  const app = await renderSettingsTab(scenario);
  await app.user.press(screen.getByRole('button', {name: rowName}));
  await flushUpdates();
  return app;
}
