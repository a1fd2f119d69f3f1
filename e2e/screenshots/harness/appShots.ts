import {test, expect, type Locator, type Page} from '@playwright/test';

import {type Scenario, SCENARIO_START_TIME} from '../../../dev/scenario';
import {testWithConsoleGuard} from '../../support/consoleGuard';
import {PreviewDevice} from '../../support/PreviewDevice';
import {captureColorSchemes, PHONE_SCREENS, waitForFrames} from './capture';
import {InMemoryServerProxy} from './InMemoryServerProxy';

// Two captures advance the clock by 0.8 s in total, which is less than a toast's duration.
const RENDER_STEP_COUNT = 4;
const RENDER_STEP_MS = 100;
const FRAME_DURATION_MS = 16;

type PhoneScreen = (typeof PHONE_SCREENS)[number];

interface StepContext {
  page: Page;
  server: InMemoryServerProxy;
  device: PreviewDevice;
}

interface AppShot extends Scenario {
  steps?: (context: StepContext) => Promise<unknown>;
  /** The text or element that is visible once the state is reached. */
  expected: string | RegExp | ((page: Page) => Locator);
  /** Scrolls to `expected` at each size, for a state that is below the first screen. */
  isScrolled?: boolean;
}

async function emulateScreen(
  page: Page,
  {viewport, insets}: PhoneScreen,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize(viewport);
}

async function launchApp(page: Page, scenario: Scenario): Promise<void> {
  // An undetermined permission would put its prompt into every shot of the inbox.
  const switches = {
    notificationPermission: 'granted',
    ...scenario.switches,
  } as const;
  await page.clock.install({time: SCENARIO_START_TIME});
  await page.addInitScript(
    initialScenario => {
      window.scenario = initialScenario;
    },
    {...scenario, switches},
  );
  await page.goto(String(process.env.SCREENSHOT_APP_URL));
  await page.waitForFunction(
    () => window.fakeDevice?.records.isSplashScreenVisible === false,
  );
}

/** Keeps a toast or a pending request on screen, however slow the captures are. */
async function pauseClock(page: Page): Promise<void> {
  const nowMs = await page.evaluate(() => Date.now());
  // `pauseAt` refuses a past time, so the time is fixed first.
  await page.clock.setFixedTime(nowMs);
  await page.clock.pauseAt(nowMs);
}

/** Layout needs rendered frames and animations need the clock, so the two alternate. */
async function advanceRendering(page: Page): Promise<void> {
  for (let step = 0; step < RENDER_STEP_COUNT; step += 1) {
    await waitForFrames(page, FRAME_DURATION_MS);
    await page.clock.runFor(RENDER_STEP_MS);
  }
}

function defineAppShot(
  stateName: string,
  shot: AppShot,
  screen: PhoneScreen,
): void {
  const {steps, expected, isScrolled, ...scenario} = shot;

  testWithConsoleGuard(stateName, async ({page}) => {
    await emulateScreen(page, screen);
    await launchApp(page, scenario);
    await steps?.({
      page,
      server: new InMemoryServerProxy(page),
      device: new PreviewDevice(page),
    });
    const locator =
      typeof expected === 'function'
        ? expected(page)
        : page.getByText(expected);
    await expect(locator.filter({visible: true}).first()).toBeVisible();

    await pauseClock(page);
    if (isScrolled) {
      await locator.evaluate(element =>
        element.scrollIntoView({block: 'center'}),
      );
    }
    await captureColorSchemes(page, {
      fullPage: false,
      waitForRender: () => advanceRendering(page),
    });
  });
}

/** Declares one test for each state and size, since an open sheet keeps its height through a resize. */
export function defineAppShots(shots: Record<string, AppShot>): void {
  for (const screen of PHONE_SCREENS) {
    test.describe(String(screen.viewport.width), () => {
      for (const [stateName, shot] of Object.entries(shots)) {
        defineAppShot(stateName, shot, screen);
      }
    });
  }
}
