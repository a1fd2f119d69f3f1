export const PAIRING_CODE_LENGTH = 6;
export const PAIRING_CODE_LIFETIME_SECONDS = 5 * 60;

/** Accepts a code in any case, with spaces or dashes. */
export function normalizePairingCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^a-z\d]/gi, '')
    .toUpperCase()
    .slice(0, PAIRING_CODE_LENGTH);
}
