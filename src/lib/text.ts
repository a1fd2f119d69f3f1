export const MAX_MESSAGE_LENGTH = 500;
export const MAX_HEADLINE_LENGTH = 100;

/** Counts as the server does: code points, after converting CRLF to LF and trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.replace(/\r\n/g, '\n').trim()).length;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Formats a URL for display by removing its scheme. */
export function formatLink(url: string): string {
  return url.replace(/^https?:\/\//, '');
}

export function formatCappedCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return /^\P{Letter}*[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(text);
}
