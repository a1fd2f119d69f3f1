import {globSync, readFileSync} from 'node:fs';

import {pairBrowser} from '../support/pairPage';
import {recordRequestUrls} from '../support/requests';
import {expect, test} from './fixtures';

test('the viewer requests no ad', async ({owner, page, server}) => {
  await server.sendMessage(owner.handle, 'Fav movie?');
  const requestUrls = recordRequestUrls(page);

  await pairBrowser(page, owner);
  await page.getByText('Fav movie?').waitFor();

  expect(requestUrls).toContainEqual(expect.stringContaining('/messages'));
  expect(requestUrls).not.toContainEqual(expect.stringContaining('/ads/'));
});

test('the built scripts call no ad or purchase route', () => {
  const scripts = globSync('server/sotto/static/viewer/assets/*.js').map(
    filePath => readFileSync(filePath, 'utf8'),
  );

  const routes = scripts.join('').match(/\/(ads\/\w+|purchases|pair\/redeem)/g);

  expect(new Set(routes)).toEqual(new Set(['/pair/redeem']));
});
