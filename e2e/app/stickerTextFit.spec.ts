import type {Locator, Page} from '@playwright/test';

import designs from '../../assets/data/sticker-designs.json';
import {expect, test} from '../support/fixtures';
import {getButton, getField} from '../support/locators';
import {openTab} from '../support/navigation';
import {replyToNewestMessage} from '../support/ownerApi';

// Story apps cover the top of a sticker.
const COVERED_TOP_RATIO = 0.14;

const LONG_TEXTS = {
  '500 wide letters': 'W'.repeat(500),
  '500 emoji': '😀'.repeat(500),
  '200 lines': 'W\n'.repeat(200),
  'long Arabic text': '😀 ما فيلمك المفضل؟ '.repeat(20),
  'long Japanese text': '好きな映画は？'.repeat(70),
};

function getSticker(app: Page, designName: string): Locator {
  return app.getByRole('img', {name: new RegExp(`^${designName}:`)});
}

/** Resolves to true if `text` is between the sticker's covered top and its link label. */
async function isInTextArea(
  sticker: Locator,
  text: string,
  handle: string,
): Promise<boolean> {
  const textBox = await sticker.getByText(text).boundingBox();
  const linkBox = await sticker.getByText(handle).boundingBox();
  const stickerBox = await sticker.boundingBox();
  return (
    textBox.y > stickerBox.y + COVERED_TOP_RATIO * stickerBox.height &&
    textBox.y + textBox.height < linkBox.y
  );
}

async function listOverflowingDesigns(
  app: Page,
  texts: string[],
  handle: string,
): Promise<string[]> {
  const designNames = new Set<string>();
  for (const {name} of designs) {
    await app.getByRole('radio', {name, exact: true}).click();
    for (const text of texts) {
      if (!(await isInTextArea(getSticker(app, name), text, handle))) {
        designNames.add(name);
      }
    }
  }
  return [...designNames];
}

for (const [name, text] of Object.entries(LONG_TEXTS)) {
  test(`a sticker fits ${name}`, async ({app, owner}) => {
    await openTab(app, 'Studio');
    await getButton(app, 'Type your own text').click();

    await getField(app, 'Sticker text').fill(text);

    const sticker = getSticker(app, 'Aurora');
    expect(await isInTextArea(sticker, text, owner.handle)).toBe(true);
  });
}

test('every design fits the longest message with the longest reply', async ({
  app,
  owner,
  server,
}) => {
  test.slow();
  const messageText = 'W'.repeat(500);
  const replyText = 'M'.repeat(500);
  await server.sendMessage(owner.handle, messageText);
  await replyToNewestMessage(owner, replyText);
  await getButton(app, /Replied$/).click();

  await getButton(app, 'Make sticker').click();

  expect(
    await listOverflowingDesigns(app, [messageText, replyText], owner.handle),
  ).toEqual([]);
});
