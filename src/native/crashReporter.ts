import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {ApiError} from '@sotto/lib/api/ApiError';
import type {CrashReporter} from '@sotto/lib/services/crashReporter';

const STACK_FRAME_PATTERN = /^ +at .+$/gm;

function describeError(error: Error): string {
  // An ApiError's message holds only a route pattern and a status.
  return error instanceof ApiError ? String(error) : error.name;
}

/**
 * Keeps only the error's type and stack frames. Its message and properties can hold
 * message text, which no pattern could tell from harmless text.
 */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const frames =
    error.stack?.replace(error.message, '').match(STACK_FRAME_PATTERN) ?? [];
  const redactedError = new Error(describeError(error));
  redactedError.stack = [redactedError.message, ...frames].join('\n');
  return redactedError;
}

export function createCrashReporter(): CrashReporter {
  // A build without the Firebase config files has no Firebase app.
  if (getApps().length === 0) {
    return {recordError: error => console.error(redactError(error))};
  }

  const crashlytics = getCrashlytics();
  const crashReporter: CrashReporter = {
    recordError: error => recordError(crashlytics, redactError(error)),
  };

  // getCrashlytics() installs a global handler that reports an error as it is, then ends the process.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) {
      reportCrash(redactError(error), isFatal);
    } else {
      crashReporter.recordError(error);
    }
  });

  return crashReporter;
}
