// The server matches a term literally, so quotes, a leftover comma or a list would filter nothing.
const OUTER_SEPARATOR_PATTERN = /^[\s,]+|[\s,]+$/g;
const QUOTED_PATTERN = /^["“]([^"“”]+)["”]$/;
// One comma in a longer phrase or in a number is part of the term.
const LIST_PATTERN = /^[^\s,]+,\s*[^\s,\d]+$|,.*,/;

export function normalizeTerm(text: string): string {
  return text
    .replace(OUTER_SEPARATOR_PATTERN, '')
    .replace(QUOTED_PATTERN, '$1');
}

export function isTermList(term: string): boolean {
  return LIST_PATTERN.test(term);
}
