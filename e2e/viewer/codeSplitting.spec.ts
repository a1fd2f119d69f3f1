import type {Page} from '@playwright/test';

import {getButton} from '../support/locators';
import {openTab} from '../support/navigation';
import {expect, PHONE_VIEWPORT, test} from './fixtures';

/** Resolves to the URLs that `page` has loaded, one on each line. */
function readResourceUrls(page: Page): Promise<string> {
  return page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({name}) => name)
      .join('\n'),
  );
}

test('the prompts load when their tab opens', async ({viewer}) => {
  expect(await readResourceUrls(viewer)).not.toContain('/prompts-');

  await openTab(viewer, 'Prompts');
  await getButton(viewer, 'Spin').waitFor();

  expect(await readResourceUrls(viewer)).toContain('/prompts-');
});

test('the studio loads when its tab opens', async ({viewer}) => {
  expect(await readResourceUrls(viewer)).not.toContain('/StudioPage-');

  await openTab(viewer, 'Studio');
  await getButton(viewer, 'Save PNG').waitFor();

  expect(await readResourceUrls(viewer)).toContain('/StudioPage-');
});

test('a thumbnail’s font loads when its design is shown', async ({viewer}) => {
  await viewer.setViewportSize(PHONE_VIEWPORT);
  await openTab(viewer, 'Studio');
  await viewer.getByRole('radio', {name: 'Surf'}).getByText('Aa').waitFor();
  expect(await readResourceUrls(viewer)).not.toContain('/Comfortaa-Bold-');

  await getButton(viewer, 'See all').click();

  await expect
    .poll(() => readResourceUrls(viewer))
    .toContain('/Comfortaa-Bold-');
});

test('the send page loads nothing of the viewer', async ({sender}) => {
  const resourceUrls = await readResourceUrls(sender);

  expect(resourceUrls).toContain('/static/site/');
  expect(resourceUrls).not.toContain('/static/viewer/');
});
