import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {openTab} from '../support/navigation';
import {getPngSize, saveStickerFile} from '../support/stickers';

test.beforeEach(({app}) => openTab(app, 'Studio'));

for (const deviceScaleFactor of [1, 2.625]) {
  test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
    test.use({deviceScaleFactor, switches: {galleryPermission: 'granted'}});

    test('acceptance 7: design 5 is saved as a 1080×1920 PNG', async ({
      app,
    }) => {
      await app.getByRole('radio', {name: 'Tape'}).click();
      await expect(app.getByText('Tape · 5 of 32')).toBeVisible();

      const png = await saveStickerFile(app);

      expect(getPngSize(png)).toEqual({width: 1080, height: 1920});
    });
  });
}

test('the right arrow key in the preview selects the next design', async ({
  app,
}) => {
  await app.getByRole('group', {name: 'Sticker preview'}).press('ArrowRight');

  await expect(app.getByRole('radio', {name: 'Headline'})).toBeChecked();
});

test('the last design is selected after a restart', async ({app}) => {
  await getButton(app, 'See all').click();
  await app.getByRole('dialog').getByRole('radio', {name: 'Groove'}).click();

  await app.reload();
  await openTab(app, 'Studio');

  await expect(app.getByRole('img', {name: /^Groove:/})).toBeInViewport();
});
