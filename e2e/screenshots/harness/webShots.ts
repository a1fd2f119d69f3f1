import type {Page} from '@playwright/test';

import {captureColorSchemes, PHONE_SCREENS, waitForFrames} from './capture';

const RENDER_DURATION_MS = 150;
const VIEWPORTS = [
  ...PHONE_SCREENS.map(({viewport}) => viewport),
  {width: 1280, height: 800},
];

/** Captures a page of the website or the viewer under the current test's title. */
export async function captureWebPage(page: Page): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await captureColorSchemes(page, {
      fullPage: true,
      waitForRender: () => waitForFrames(page, RENDER_DURATION_MS),
    });
  }
}
