import type {Scenario} from '../dev/scenario';
import {openTab, pressButton} from './presses';
import {renderApp} from './renderApp';

export async function renderSettingsTab(scenario?: Scenario) {
  const app = await renderApp(scenario);
  await openTab('Settings');
  return app;
}

/** Opens the page or sheet behind the Settings row that is named `rowName`. */
export async function renderSetting(
  rowName: string | RegExp,
  scenario?: Scenario,
) {
  const app = await renderSettingsTab(scenario);
  await pressButton(rowName);
  return app;
}
