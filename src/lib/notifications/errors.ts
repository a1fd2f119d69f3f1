import {ApiError} from '@sotto/lib/api/ApiError';
import type {CrashReporter} from '@sotto/lib/services/crashReporter';

/**
 * Awaits a `promise` that no screen handles, and reports its error instead of rejecting.
 * A failed request is not reported, since the next connection or fetch repeats it.
 */
export async function catchErrors(
  promise: Promise<unknown>,
  crashReporter: CrashReporter,
): Promise<void> {
  try {
    await promise;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      crashReporter.recordError(error);
    }
  }
}
