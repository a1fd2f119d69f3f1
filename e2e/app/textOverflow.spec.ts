import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {replyToNewestMessage} from '../support/ownerApi';
import {LONGEST_TEXTS} from '../support/sampleMessages';

test.use({viewport: {width: 320, height: 568}});

/** For each visible element with `text`, how far it extends past its parent or the window. */
function measureOverflowsPx(app: Page, text: string): Promise<number[]> {
  return app
    .getByText(text)
    .filter({visible: true})
    .evaluateAll(elements =>
      elements.map(element =>
        Math.max(
          0,
          element.scrollWidth - element.parentElement.clientWidth,
          Math.floor(element.getBoundingClientRect().right - window.innerWidth),
        ),
      ),
    );
}

for (const [name, text] of Object.entries(LONGEST_TEXTS)) {
  test.describe(name, () => {
    test.beforeEach(async ({owner, server}) => {
      await server.sendMessage(owner.handle, text);
      await replyToNewestMessage(owner, text);
    });

    test('fits its inbox row', async ({app}) => {
      await expect.poll(() => measureOverflowsPx(app, text)).toEqual([0]);
    });

    test('fits the message card and the reply', async ({app}) => {
      await getButton(app, /Replied$/).click();

      await expect.poll(() => measureOverflowsPx(app, text)).toEqual([0, 0]);
    });
  });
}
