import {defineAppShots} from './harness/appShots';

/** Pauses on one frame, so that the video cannot end between two captures. */
async function openVideo({page}) {
  await page.getByRole('button', {name: 'streak'}).click();
  await page.getByRole('button', {name: 'Watch a short ad'}).click();
  await page.locator('video').evaluate(video => {
    video.playbackRate = 0;
    video.currentTime = 4;
  });
}

async function finishVideo({page}) {
  await openVideo({page});
  await page.locator('video').dispatchEvent('ended');
}

defineAppShots({
  playing: {steps: openVideo, expected: 'Freeze in 4 s'},
  'closing early': {
    async steps({page}) {
      await openVideo({page});
      await page.getByRole('button', {name: 'Mute'}).click();
      await page.getByRole('button', {name: 'Close'}).click();
    },
    expected: 'Close the video?',
  },
  'playback error': {
    async steps({page}) {
      await openVideo({page});
      await page.locator('video').dispatchEvent('error', {bubbles: false});
    },
    expected: 'The video didn’t play',
  },
  redeeming: {
    faults: {'POST /ads/rewards/redeem': 'hang'},
    steps: finishVideo,
    expected: 'Adding your freeze',
  },
  'redeem error': {
    faults: {'POST /ads/rewards/redeem': 'unreachable'},
    steps: finishVideo,
    expected: 'We couldn’t add your freeze',
  },
  success: {steps: finishVideo, expected: 'Freeze added'},
});
