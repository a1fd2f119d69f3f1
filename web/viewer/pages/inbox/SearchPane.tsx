import type {ReactNode} from 'react';

import {useDebounce} from 'use-debounce';

import {BackHeader} from '@sotto/components/common/BackHeader';
import {NoSearchResults} from '@sotto/components/messages/NoSearchResults';
import {
  SEARCH_DEBOUNCE_DELAY_MS,
  SearchField,
} from '@sotto/components/messages/SearchField';
import {SearchPlaceholder} from '@sotto/components/messages/SearchPlaceholder';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useServices} from '@sotto/lib/services/context';
import {useStoredState} from '@sotto/lib/storage/useStoredState';

import {ReadOnlyMessageList} from './ReadOnlyMessageList';
import {useInboxRoute} from './useInboxRoute';

export function SearchPane(): ReactNode {
  const {accountStore} = useServices();
  const isOnline = useIsOnline();
  const {openList} = useInboxRoute();
  // In the URL, the text would stay in the browser's history after the session ends.
  const [text, setText] = useStoredState(accountStore, 'searchText', '');
  const [searchText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_DELAY_MS);

  function closeSearch(): void {
    setText('');
    openList('all');
  }

  return (
    <>
      <BackHeader onBack={closeSearch}>
        <SearchField value={text} onChangeText={setText} />
      </BackHeader>
      {isOnline && searchText !== '' ? (
        <ReadOnlyMessageList
          key={searchText}
          parameters={{filter: 'all', query: searchText}}
          emptyState={<NoSearchResults searchText={searchText} />}
        />
      ) : (
        <SearchPlaceholder />
      )}
    </>
  );
}
