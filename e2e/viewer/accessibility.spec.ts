import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

import {expect, PHONE_VIEWPORT, test} from './fixtures';
import {openViewerState, VIEWER_STATES} from './viewerStates';

test.use({contextOptions: {reducedMotion: 'reduce'}});

async function listSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations.filter(
    ({impact}) => impact === 'serious' || impact === 'critical',
  );
}

for (const [stateName, state] of Object.entries(VIEWER_STATES)) {
  test(`${stateName} is accessible in both layouts`, async ({page, owner}) => {
    await openViewerState(page, owner, state);
    expect(await listSeriousViolations(page)).toEqual([]);

    await page.setViewportSize(PHONE_VIEWPORT);
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
