import {expect, test} from '../support/fixtures';
import {getButton, getUnreadRows} from '../support/locators';
import {
  failRequests,
  hangRequests,
  recordRequestUrls,
} from '../support/requests';

const MARK_ALL_READ_URL = /\/messages\/mark-all-read$/;

test.beforeEach(({owner, server}) =>
  server.sendMessages(owner.handle, ['First', 'Second', 'Third']),
);
test.beforeEach(async ({app}) => {
  await expect(getUnreadRows(app)).toHaveCount(3);
  await expect(getButton(app, 'Mark all as read')).toBeEnabled();
});

test('the button marks every message as read', async ({app, owner}) => {
  await getButton(app, 'Mark all as read').click();

  await expect(getUnreadRows(app)).toHaveCount(0);
  expect(await owner.api.get('/messages/counts')).toMatchObject({unread: 0});
});

test('the button makes one request for all messages', async ({app}) => {
  const requestUrls = recordRequestUrls(app);

  await getButton(app, 'Mark all as read').click();

  await expect(getButton(app, 'Mark all as read')).toBeHidden();
  expect(requestUrls.filter(url => MARK_ALL_READ_URL.test(url))).toHaveLength(
    1,
  );
});

test('the button is hidden when no message is unread', async ({app, owner}) => {
  await owner.api.post('/messages/mark-all-read');

  await expect(getButton(app, 'Mark all as read')).toBeHidden();
});

test('the button is disabled during the request', async ({app}) => {
  await hangRequests(app, MARK_ALL_READ_URL);

  await getButton(app, 'Mark all as read').click();

  await expect(getButton(app, 'Mark all as read')).toBeDisabled();
});

test('a failed request leaves the messages unread', async ({app}) => {
  await failRequests(app, MARK_ALL_READ_URL, 429);

  await getButton(app, 'Mark all as read').click();

  await expect(app.getByText('Try again later')).toBeVisible();
  await expect(getUnreadRows(app)).toHaveCount(3);
});

test('the button is disabled while offline', async ({app, device}) => {
  await device.setSwitches({network: 'offline'});

  await expect(getButton(app, 'Mark all as read')).toBeDisabled();
});
