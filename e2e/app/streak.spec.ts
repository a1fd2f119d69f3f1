import {secondsInDay} from 'date-fns/constants';

import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {replyToNewestMessage} from '../support/ownerApi';

const PLAYBACK_TIMEOUT_MS = 30_000;

/** Replies on `dayCount` consecutive days, at noon so that no test crosses midnight. */
async function buildStreak(server, owner, dayCount) {
  const secondsSinceMidnight = Math.floor(Date.now() / 1000) % secondsInDay;
  const secondsUntilTomorrowNoon = 1.5 * secondsInDay - secondsSinceMidnight;
  await server.advanceClock(secondsUntilTomorrowNoon);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await server.advanceClock(secondsInDay);
    await server.sendMessage(owner.handle, 'Fav movie?');
    await replyToNewestMessage(owner, 'Dune');
  }
}

test('acceptance 11: a freeze from the full video covers a skipped day', async ({
  openApp,
  owner,
  server,
}) => {
  await buildStreak(server, owner, 4);
  const app = await openApp(owner);
  await getButton(app, '4-day streak').click();
  await expect(app.getByText('Streak freezes: 0 of 2')).toBeVisible();

  await getButton(app, 'Watch a short ad for a freeze').click();
  await expect(app.getByRole('heading', {name: 'Freeze added'})).toBeVisible({
    timeout: PLAYBACK_TIMEOUT_MS,
  });
  await expect(app.getByText('Streak freezes: 1 of 2')).toBeVisible();

  await server.advanceClock(2 * secondsInDay);
  await app.reload();
  await getButton(app, '4-day streak').click();
  await expect(app.getByText('Streak freezes: 0 of 2')).toBeVisible();
  await expect(app.getByRole('heading', {name: '4-day streak'})).toBeVisible();
});

test('closing the video early adds no freeze', async ({app, owner}) => {
  await getButton(app, 'No streak yet').click();
  await getButton(app, 'Watch a short ad for a freeze').click();

  await getButton(app, 'Close').click();
  await getButton(app, 'Close without a freeze').click();

  await expect(app.getByRole('heading', {name: 'Inbox'})).toBeVisible();
  await expect(app.getByRole('dialog')).toBeHidden();
  expect(await owner.api.get('/account')).toMatchObject({streakFreezes: 0});
});

test.describe('in Tokyo', () => {
  test.use({timezoneId: 'Asia/Tokyo'});

  test('the app reports its time zone', async ({openApp, owner}) => {
    await openApp(owner);

    await expect
      .poll(() => owner.api.get('/account'))
      .toMatchObject({timeZone: 'Asia/Tokyo'});
  });
});
