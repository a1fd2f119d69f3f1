import {expect, test} from '../support/fixtures';
import {getButton, getField} from '../support/locators';
import {openTab} from '../support/navigation';
import {getPngSize, saveStickerFile} from '../support/stickers';

const LONG_TEXTS = {
  '500 wide letters': 'W'.repeat(500),
  '500 emoji': '😀'.repeat(500),
  '200 lines': 'W\n'.repeat(200),
  'long Arabic text': '😀 ما فيلمك المفضل؟ '.repeat(20),
  'long Japanese text': '好きな映画は？'.repeat(70),
};

test.beforeEach(({app}) => openTab(app, 'Studio'));

for (const deviceScaleFactor of [1, 2.625]) {
  test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
    test.use({deviceScaleFactor});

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

test('scrolling the preview selects the next design', async ({app}) => {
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

for (const [name, text] of Object.entries(LONG_TEXTS)) {
  test(`a sticker fits ${name} above its link label`, async ({app, owner}) => {
    const [firstCharacter] = text;
    const sticker = app.getByRole('img', {name: /^Aurora:/});

    await getButton(app, 'Type your own text').click();
    await getField(app, 'Sticker text').fill(text);

    const textBottom = await sticker
      .getByText(new RegExp(`^${firstCharacter}`))
      .evaluate(element => element.getBoundingClientRect().bottom);
    const linkTop = await sticker
      .getByText(owner.handle)
      .evaluate(element => element.getBoundingClientRect().top);
    expect(textBottom).toBeLessThan(linkTop);
  });
}
