import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {AxiosError, AxiosHeaders} from 'axios';

import {ApiError} from '@sotto/lib/api/ApiError';

import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{name: '[DEFAULT]'}]),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE_DATA_PATTERN = /Fav movie|secret-token|sam@example\.com/;
const crashlyticsHandler = jest.fn();

const AXIOS_ERROR = new AxiosError(
  'Rejected sam@example.com',
  'ERR_BAD_REQUEST',
  {
    url: '/messages?query=Fav movie',
    headers: new AxiosHeaders({Authorization: 'Bearer secret-token'}),
    data: {email: 'sam@example.com', text: 'Fav movie?'},
  },
);

function getRecordedError() {
  return jest.mocked(recordError).mock.calls[0]?.[1];
}

function serializeError(error?: Error) {
  return JSON.stringify([error, error?.message, error?.stack]);
}

beforeEach(() => {
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
});

it.each([
  ['an axios error', AXIOS_ERROR],
  [
    'an error whose message resembles a stack frame',
    new Error('hi\n    at Fav movie (home:1:2)'),
  ],
  [
    'an API error',
    new ApiError('GET /account', 500, {message: 'sam@example.com'}),
  ],
  ['a thrown string', 'secret-token'],
])('records %s without private data', (_name, error) => {
  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledTimes(1);
  expect(serializeError(getRecordedError())).not.toMatch(PRIVATE_DATA_PATTERN);
});

it('keeps the type and the stack frames', () => {
  createCrashReporter().recordError(new TypeError('Fav movie?'));

  expect(getRecordedError()?.stack).toMatch(
    /^TypeError\n +at .*crashReporter\.test/,
  );
});

it('keeps the route and status of an API error', () => {
  createCrashReporter().recordError(new ApiError('GET /messages/{id}', 500));

  expect(getRecordedError()?.message).toBe(
    'ApiError: GET /messages/{id} failed with status 500',
  );
});

it('passes a crash to Crashlytics without private data', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(AXIOS_ERROR, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(expect.any(Error), true);
  expect(serializeError(crashlyticsHandler.mock.calls[0][0])).not.toMatch(
    PRIVATE_DATA_PATTERN,
  );
});

it('records an uncaught non-fatal error without crashing', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(AXIOS_ERROR, false);

  expect(recordError).toHaveBeenCalledTimes(1);
  expect(crashlyticsHandler).not.toHaveBeenCalled();
});

it('logs to the console in a build with no Firebase app', () => {
  const logError = jest
    .spyOn(console, 'error')
    .mockImplementationOnce(() => {});
  jest.mocked(getApps).mockReturnValueOnce([]);

  createCrashReporter().recordError(AXIOS_ERROR);

  expect(logError).toHaveBeenCalledWith(new Error('AxiosError'));
  expect(getCrashlytics).not.toHaveBeenCalled();
});
