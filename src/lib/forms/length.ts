import {t} from 'i18next';

import {countCharacters} from '@sotto/lib/text';

/** Returns the message for a `text` that exceeds `maxLength`. */
export function findLengthError(
  text: string,
  maxLength: number,
): string | undefined {
  const excessLength = countCharacters(text) - maxLength;
  return excessLength > 0
    ? t('common.tooLong', {count: excessLength})
    : undefined;
}
