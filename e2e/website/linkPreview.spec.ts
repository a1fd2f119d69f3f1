import type {Locator, Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {pauseLink, setHeadline} from '../support/ownerApi';
import {MARKUP_TEXT} from '../support/sampleMessages';
import {sendMessageInBrowser} from '../support/sendPage';

function getMetaTag(page: Page, name: string): Locator {
  return page.locator(`meta[property="${name}"], meta[name="${name}"]`);
}

function loadImageSize(tag: Locator, attributeName: string) {
  return tag.evaluate(async (element, name) => {
    const image = new Image();
    image.src = element.getAttribute(name);
    await image.decode();
    return {width: image.naturalWidth, height: image.naturalHeight};
  }, attributeName);
}

for (const prefix of ['og', 'twitter']) {
  test(`${prefix}:title has the handle and the owner’s question`, async ({
    owner,
    page,
  }) => {
    await setHeadline(owner, `"${MARKUP_TEXT}"`);

    await page.goto(owner.link);

    await expect(getMetaTag(page, `${prefix}:title`)).toHaveAttribute(
      'content',
      `@${owner.handle}: "${MARKUP_TEXT}"`,
    );
  });

  test(`${prefix}:title has the default question when none is set`, async ({
    owner,
    sender,
  }) => {
    await expect(getMetaTag(sender, `${prefix}:title`)).toHaveAttribute(
      'content',
      `@${owner.handle}: Send me an anonymous message`,
    );
  });

  test(`${prefix}:image is 1200×630`, async ({sender}) => {
    const imageSize = await loadImageSize(
      getMetaTag(sender, `${prefix}:image`),
      'content',
    );

    expect(imageSize).toEqual({width: 1200, height: 630});
  });
}

for (const [name, selector, expectedSize] of [
  ['favicon', 'link[rel=icon][sizes]', 32],
  ['touch icon', 'link[rel=apple-touch-icon]', 180],
] as const) {
  test(`the ${name} is ${expectedSize} pixels square`, async ({sender}) => {
    const imageSize = await loadImageSize(sender.locator(selector), 'href');

    expect(imageSize).toEqual({width: expectedSize, height: expectedSize});
  });
}

test('a paused link keeps its preview', async ({owner, page}) => {
  await pauseLink(owner);

  await page.goto(owner.link);

  await expect(getMetaTag(page, 'og:url')).toHaveAttribute(
    'content',
    owner.link,
  );
});

test('an unknown link has no preview', async ({page}) => {
  await page.goto('/nobody');

  await expect(getMetaTag(page, 'og:title')).toHaveCount(0);
});

test('a reply page has no preview', async ({owner, page}) => {
  await sendMessageInBrowser(page, owner, 'Fav movie?');

  await expect(getMetaTag(page, 'og:title')).toHaveCount(0);
});

test('a bot’s requests do not change the inbox', async ({
  owner,
  request,
  server,
}) => {
  const replyToken = await server.sendMessage(owner.handle, 'Fav movie?');
  const expectedInbox = await owner.api.get('/messages');

  await request.get(owner.link, {failOnStatusCode: true});
  await request.get(`/reply/${replyToken}`, {failOnStatusCode: true});

  expect(await owner.api.get('/messages')).toEqual(expectedInbox);
});
