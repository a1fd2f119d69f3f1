import {t} from 'i18next';

interface ErrorBody {
  code?: string;
  message?: string;
}

/** A failed request. Unlike an axios error, it holds no URL, header or request body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** Null when there was no response. */
  readonly status: number | null;
  readonly code: string | undefined;
  readonly userMessage: string | undefined;

  constructor(route: string, status: number | null, body?: ErrorBody) {
    super(`${route} failed with status ${status}`);
    this.status = status;
    this.code = body?.code;
    this.userMessage = body?.message;
  }

  get isServerUnavailable(): boolean {
    return this.status === null || this.status >= 500;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Returns the text that tells the user why an action failed. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('errors.unexpected');
  }
  if (error.isServerUnavailable) {
    return t('errors.unreachable');
  }
  if (error.status === 429) {
    return t('errors.throttled');
  }
  return error.userMessage ?? t('errors.unexpected');
}
