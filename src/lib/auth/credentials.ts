export interface Credentials {
  email: string;
  password: string;
}

export type EmailCodePurpose = 'signUp' | 'passwordReset';

export const EMAIL_CODE_LENGTH = 6;
export const PASSWORD_LIMITS = {minLength: 8, maxLength: 128};

/** Catches typing mistakes only. The server validates the address fully. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim());
}

export function hasValidPasswordLength(password: string): boolean {
  const {length} = Array.from(password);
  return (
    length >= PASSWORD_LIMITS.minLength && length <= PASSWORD_LIMITS.maxLength
  );
}

/** Keeps the digits of a typed or pasted code, such as "123 456". */
export function normalizeEmailCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
