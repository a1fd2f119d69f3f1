import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';

import {ApiError, getErrorMessage} from '@sotto/lib/api/ApiError';
import type {CrashReporter} from '@sotto/lib/services/crashReporter';
import type {ShowToast} from '@sotto/lib/toasts/context';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Saves the result on the phone for offline reading. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** For a background mutation, or one whose screen shows the error itself. */
      isErrorToastDisabled?: boolean;
    };
  }
}

/** Refusals and lost connections are part of normal use. */
function isExpectedError(error: Error): boolean {
  return (
    error instanceof ApiError && (error.status === null || error.status < 500)
  );
}

export function createQueryClient(
  showToast: ShowToast,
  crashReporter?: CrashReporter,
): QueryClient {
  function recordUnexpectedError(error: Error): void {
    if (!isExpectedError(error)) {
      crashReporter?.recordError(error);
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({onError: recordUnexpectedError}),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        recordUnexpectedError(error);
        if (!mutation.meta?.isErrorToastDisabled) {
          showToast(getErrorMessage(error), 'error');
        }
      },
    }),
    // Offline requests fail at once instead of waiting, so a screen can say what happened.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
