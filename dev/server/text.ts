import {countCharacters, MAX_MESSAGE_LENGTH} from '@sotto/lib/text';

import {refuseRequest} from './errors';

export function validateMessageText(text: string): string {
  const characterCount = countCharacters(text);
  if (characterCount === 0) {
    refuseRequest('empty_text');
  }
  if (characterCount > MAX_MESSAGE_LENGTH) {
    refuseRequest('text_too_long');
  }
  return text.trim();
}

export function normalizeText(text: string): string {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .toLowerCase()
    .trim();
}

/** Also removes the accents of Latin letters. */
export function createSearchText(text: string): string {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/([a-z])\p{Mn}+/gu, '$1')
    .normalize('NFC');
}

/** Puts a space around each word and symbol, so that a substring match respects word boundaries. */
function separateTokens(text: string): string {
  const tokens = normalizeText(text).match(/[\p{L}\p{N}]+|\S/gu) ?? [];
  return ` ${tokens.join(' ')} `;
}

export function containsTerm(text: string, term: string): boolean {
  return separateTokens(text).includes(separateTokens(term));
}
