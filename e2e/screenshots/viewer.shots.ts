import {openTab} from '../support/navigation';
import {expect, test} from '../viewer/fixtures';
import {openViewerState, VIEWER_STATES} from '../viewer/viewerStates';
import {captureWebPage} from './harness/webShots';

// A sheet would still be moving after each change of viewport.
test.use({contextOptions: {reducedMotion: 'reduce'}});

for (const [stateName, state] of Object.entries(VIEWER_STATES)) {
  test(stateName, async ({page, owner}) => {
    await openViewerState(page, owner, state);
    await captureWebPage(page);
  });
}

test.describe(() => {
  test.use({expectedConsolePattern: /\/static\/viewer\//});

  test('studio offline', async ({viewer, context}) => {
    await context.setOffline(true);
    await openTab(viewer, 'Studio');
    await expect(viewer.getByText('You can open this when')).toBeVisible();
    await captureWebPage(viewer);
  });
});
