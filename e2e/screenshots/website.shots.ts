import {test} from '../support/fixtures';
import {PAGE_STATES} from '../website/pageStates';
import {captureWebPage} from './harness/webShots';

for (const [stateName, openState] of Object.entries(PAGE_STATES)) {
  test(stateName, async ({page, owner}) => {
    await openState(page, owner);
    await page.waitForLoadState();
    await captureWebPage(page);
  });
}
