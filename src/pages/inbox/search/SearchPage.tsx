import {type ReactNode, useState} from 'react';

import {useDebounce} from 'use-debounce';

import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {
  SEARCH_DEBOUNCE_DELAY_MS,
  SearchField,
} from '@sotto/components/messages/SearchField';
import {SearchPlaceholder} from '@sotto/components/messages/SearchPlaceholder';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';

import {SelectionHeader} from '../SelectionHeader';
import {useMessageSelection} from '../useMessageSelection';
import {SearchResults} from './SearchResults';

export function SearchPage(): ReactNode {
  const isOnline = useIsOnline();
  const selection = useMessageSelection();
  const [text, setText] = useState('');
  const [searchText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_DELAY_MS);
  const hasResults = isOnline && searchText !== '';

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} />
  ) : (
    <StackHeader>
      <SearchField value={text} onChangeText={setText} />
    </StackHeader>
  );

  return (
    <Screen header={header} isScrollable={!hasResults}>
      {hasResults ? (
        <SearchResults searchText={searchText} selection={selection} />
      ) : (
        <SearchPlaceholder />
      )}
    </Screen>
  );
}
