import path from 'node:path';

import {type Page, test} from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;

export const PHONE_SCREENS = [
  {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  {viewport: {width: 320, height: 568}, insets: {top: 20, bottom: 0}},
] as const;

/** Unlike a timer, an animation follows rendered frames and ignores Playwright's clock. */
export async function waitForFrames(
  page: Page,
  durationMs: number,
): Promise<void> {
  await page.evaluate(async duration => {
    await document.fonts.ready;
    await document.body.animate(null, duration).finished;
  }, durationMs);
}

/** Writes screenshots/<feature>/<state>.<width>.<color scheme>.png. */
export async function captureColorSchemes(
  page: Page,
  options: {fullPage: boolean; waitForRender: () => Promise<void>},
): Promise<void> {
  const {title, titlePath} = test.info();
  const [fileName = ''] = titlePath;
  const featureName = path.basename(fileName, '.shots.ts');
  const stateName = title.replace(/\W+/g, '-');
  const width = page.viewportSize()?.width;

  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    await options.waitForRender();
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        featureName,
        `${stateName}.${width}.${colorScheme}.png`,
      ),
      fullPage: options.fullPage,
      animations: 'disabled',
    });
  }
}
