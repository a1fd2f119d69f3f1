import {focusManager} from '@tanstack/react-query';
import {act} from '@testing-library/react-native';

import {renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/timers';

function mockTimeZone(timeZone) {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({timeZone});
}

it('reports the phone’s time zone at launch', async () => {
  mockTimeZone('Asia/Tokyo');

  const {owner} = await renderApp({owner: {timeZone: 'UTC'}});

  expect(owner.account.timeZone).toBe('Asia/Tokyo');
});

it('sends nothing when the server has the time zone', async () => {
  mockTimeZone('Asia/Tokyo');

  const {server} = await renderApp({owner: {timeZone: 'Asia/Tokyo'}});

  expect(server.listRequests('PATCH /account')).toEqual([]);
});

it('reports a new time zone when the app returns to the foreground', async () => {
  mockTimeZone('Asia/Tokyo');
  const {owner} = await renderApp();
  await act(() => focusManager.setFocused(false));
  mockTimeZone('America/Los_Angeles');

  await act(() => focusManager.setFocused(true));
  await flushUpdates();

  expect(owner.account.timeZone).toBe('America/Los_Angeles');
});
