import {Platform} from 'react-native';

import {render, screen, userEvent} from '@testing-library/react-native';

import {App} from '../App';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {
  loadScenario,
  type Scenario,
  SCENARIO_START_TIME,
} from '../dev/scenario';
import {InMemoryServer} from '../dev/server/InMemoryServer';
import {advanceTime, flushUpdates} from './timers';

const CACHE_SAVE_INTERVAL_MS = 1000;

/** Builds the server and the fakes, for a test that acts before it calls `launchApp`. */
export function prepareApp(scenario: Scenario = {}) {
  // Fake timers fire only while a test waits, so no update happens outside `act` or after the test.
  jest.useFakeTimers({now: SCENARIO_START_TIME});
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const server = new InMemoryServer();
  const {owner, device, backend} = loadScenario(server, {
    ...scenario,
    switches: {platform, ...scenario.switches},
  });
  const services = createFakeServices(device, backend);
  const user = userEvent.setup();

  async function launchApp(): Promise<void> {
    await render(<App services={services} />);
    await flushUpdates();
  }

  /** A cold start, which keeps only the stores and the token. */
  async function restartApp(): Promise<void> {
    await closeApp();
    await launchApp();
  }

  return {server, owner, device, services, user, launchApp, restartApp};
}

/** Renders the whole app on the in-memory server and the fakes, as the Jest project's platform. */
export async function renderApp(scenario?: Scenario) {
  const app = prepareApp(scenario);
  await app.launchApp();
  return app;
}

export async function closeApp(): Promise<void> {
  await advanceTime(CACHE_SAVE_INTERVAL_MS);
  await screen.unmount();
}
