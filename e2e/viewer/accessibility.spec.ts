import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

import {DESKTOP_VIEWPORT, expect, PHONE_VIEWPORT, test} from './fixtures';
import {openViewerState, VIEWER_STATES} from './viewerStates';

test.use({contextOptions: {reducedMotion: 'reduce'}});

async function listSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations.filter(
    ({impact}) => impact === 'serious' || impact === 'critical',
  );
}

for (const [stateName, state] of Object.entries(VIEWER_STATES)) {
  for (const viewport of [DESKTOP_VIEWPORT, PHONE_VIEWPORT]) {
    test(`${stateName} is accessible at ${viewport.width} px`, async ({
      owner,
      page,
    }) => {
      await openViewerState(page, owner, state);

      await page.setViewportSize(viewport);

      expect(await listSeriousViolations(page)).toEqual([]);
    });
  }
}
