import AxeBuilder from '@axe-core/playwright';

import {expect, test} from '../support/fixtures';
import {PAGE_STATES} from './pageStates';

const VIEWPORT = {width: 320, height: 568};

// axe would measure the contrast of an element that is still fading in.
test.use({viewport: VIEWPORT, contextOptions: {reducedMotion: 'reduce'}});

for (const [stateName, openState] of Object.entries(PAGE_STATES)) {
  test(`${stateName} is accessible at 320 px`, async ({owner, page}) => {
    await openState(page, owner);
    await page.waitForLoadState();

    const {violations} = await new AxeBuilder({page}).analyze();

    expect(violations).toEqual([]);
    await expect(page.locator('html')).toHaveJSProperty(
      'scrollWidth',
      VIEWPORT.width,
    );
  });
}
