export interface CrashReporter {
  /** Records a non-fatal error, without message text, tokens or e-mail addresses. */
  recordError(error: unknown): void;
}
