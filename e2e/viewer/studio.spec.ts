import prompts from '../../assets/data/prompts.json';
import {getButton, getMessageRow} from '../support/locators';
import {openTab} from '../support/navigation';
import {setHeadline} from '../support/ownerApi';
import {getPngSize, saveStickerFile} from '../support/stickers';
import {expect, test} from './fixtures';

const SURF_FONT_URL = '**/Pacifico-Regular-*.ttf';

test('a message downloads as a 1080×1920 PNG', async ({viewer}) => {
  await getMessageRow(viewer, 'Fav movie?').click();
  await getButton(viewer, 'Make sticker').click();

  const png = await saveStickerFile(viewer);

  expect(getPngSize(png)).toEqual({width: 1080, height: 1920});
});

test('an export that starts before its font arrives equals a later one', async ({
  viewer,
}) => {
  await viewer.route(SURF_FONT_URL, async route => {
    await viewer.locator('[aria-busy="true"]').waitFor();
    await route.continue();
  });
  await openTab(viewer, 'Studio');
  await viewer.getByRole('radio', {name: 'Surf'}).click();

  const firstPng = await saveStickerFile(viewer);
  const secondPng = await saveStickerFile(viewer);

  expect(firstPng.equals(secondPng)).toBe(true);
});

test('the first export is drawn with the design’s font file', async ({
  viewer,
}) => {
  await openTab(viewer, 'Studio');
  await viewer.getByRole('radio', {name: 'Surf'}).click();
  const png = await saveStickerFile(viewer);
  await viewer.route(SURF_FONT_URL, route =>
    route.fulfill({path: 'assets/fonts/Anton-Regular.ttf'}),
  );

  await viewer.reload();
  const substitutedFontPng = await saveStickerFile(viewer);

  expect(png.equals(substitutedFontPng)).toBe(false);
});

test('Make sticker opens the studio with a bundled prompt', async ({
  viewer,
}) => {
  await openTab(viewer, 'Prompts');
  await getButton(viewer, 'Spin').click();

  await getButton(viewer, 'Make sticker').click();

  const label = await viewer
    .getByRole('img', {name: /^Aurora:/})
    .getAttribute('aria-label');
  expect(prompts.map(({text}) => `Aurora: ${text}`)).toContain(label);
});

test('the link sticker follows a question that is changed on the phone', async ({
  owner,
  viewer,
}) => {
  await openTab(viewer, 'Studio');

  await setHeadline(owner, 'Roast my playlist');

  await expect(
    viewer.getByRole('img', {name: 'Aurora: Roast my playlist'}),
  ).toBeVisible();
});

test('a missing message leads to the link’s sticker', async ({viewer}) => {
  await viewer.goto('/pair/studio?messageId=missing');

  await getButton(viewer, 'Make sticker for my link').click();

  await expect(getButton(viewer, 'Sticker text: My link')).toBeVisible();
});
