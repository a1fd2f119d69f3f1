import {ApiError} from '@sotto/lib/api/ApiError';
import type {CrashReporter} from '@sotto/lib/services/crashReporter';

/**
 * Settles notification work that no screen waits for, so it never rejects.
 * A failed request is not reported, since the next connection or fetch repeats it.
 */
export async function catchErrors(
  work: Promise<unknown>,
  crashReporter: CrashReporter,
): Promise<void> {
  try {
    await work;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      crashReporter.recordError(error);
    }
  }
}
