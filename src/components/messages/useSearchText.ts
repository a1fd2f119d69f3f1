import {useDebounce} from 'use-debounce';

import {useIsOnline} from '@sotto/lib/network/useIsOnline';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the debounced text to search for, or null while it is blank or there is no connection. */
export function useSearchText(inputText: string): string | null {
  const isOnline = useIsOnline();
  const [searchText] = useDebounce(inputText.trim(), DEBOUNCE_DELAY_MS);
  return isOnline && searchText !== '' ? searchText : null;
}
