import type {Page} from '@playwright/test';

import {getButton} from '../support/locators';
import {defineAppShots} from './harness/appShots';

/** Pauses on one frame, so that the video cannot end between two captures. */
async function openVideo(page: Page) {
  await getButton(page, /streak/).click();
  await getButton(page, 'Watch a short ad for a freeze').click();
  await page.locator('video').evaluate(video => {
    video.playbackRate = 0;
    video.currentTime = 4;
  });
}

async function finishVideo(page: Page) {
  await openVideo(page);
  await page.locator('video').dispatchEvent('ended');
}

defineAppShots({
  playing: {steps: ({page}) => openVideo(page), expected: 'Reward in 4 s'},
  'closing early': {
    async steps({page}) {
      await openVideo(page);
      await getButton(page, 'Mute').click();
      await getButton(page, 'Close').click();
    },
    expected: 'Close the video?',
  },
  'playback error': {
    async steps({page}) {
      await openVideo(page);
      await page.locator('video').dispatchEvent('error', {bubbles: false});
    },
    expected: 'The video didn’t play',
  },
  redeeming: {
    faults: {'POST /ads/rewards/redeem': 'hang'},
    steps: ({page}) => finishVideo(page),
    expected: 'Adding your freeze',
  },
  'redeem error': {
    faults: {'POST /ads/rewards/redeem': 'unreachable'},
    steps: ({page}) => finishVideo(page),
    expected: 'We couldn’t add your freeze',
  },
  success: {steps: ({page}) => finishVideo(page), expected: 'Freeze added'},
});
