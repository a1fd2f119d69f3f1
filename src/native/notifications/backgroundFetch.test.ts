import BackgroundFetch from 'react-native-background-fetch';

import {createBackgroundFetch, registerHeadlessFetch} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(async () => 2),
}));

const {configure, finish, registerHeadlessTask, status} =
  jest.mocked(BackgroundFetch);
const onFetch = jest.fn();

function runHeadlessTask({timeout}: {timeout: boolean}) {
  return registerHeadlessTask.mock.lastCall?.[0]({taskId: 'task', timeout});
}

it('finishes a task after its handler has run', async () => {
  await createBackgroundFetch(onFetch).start();

  await configure.mock.lastCall?.[1]('task');

  expect(onFetch).toHaveBeenCalledTimes(1);
  expect(finish).toHaveBeenCalledWith('task');
});

it('schedules nothing while Background App Refresh is off', async () => {
  status.mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);

  await createBackgroundFetch(onFetch).start();

  expect(configure).not.toHaveBeenCalled();
});

it('finishes a headless task whose handler fails', async () => {
  onFetch.mockRejectedValueOnce(new Error('Keychain is locked'));
  registerHeadlessFetch(onFetch);

  await expect(runHeadlessTask({timeout: false})).rejects.toThrow('locked');

  expect(finish).toHaveBeenCalledWith('task');
});

it('finishes a timed-out headless task without fetching again', async () => {
  registerHeadlessFetch(onFetch);

  await runHeadlessTask({timeout: true});

  expect(onFetch).not.toHaveBeenCalled();
  expect(finish).toHaveBeenCalledWith('task');
});
