import type {ReactNode} from 'react';

import {BackHeader} from '@sotto/components/common/BackHeader';
import {NoSearchResults} from '@sotto/components/messages/NoSearchResults';
import {SearchField} from '@sotto/components/messages/SearchField';
import {SearchPlaceholder} from '@sotto/components/messages/SearchPlaceholder';
import {useSearchText} from '@sotto/components/messages/useSearchText';
import {useServices} from '@sotto/lib/services/context';
import {useStoredState} from '@sotto/lib/storage/useStoredState';

import {ReadOnlyMessageList} from './ReadOnlyMessageList';
import {useInboxRoute} from './useInboxRoute';

export function SearchPane(): ReactNode {
  const {accountStore} = useServices();
  const {openList} = useInboxRoute();
  // In the URL, the text would stay in the browser's history after the session ends.
  const [text, setText] = useStoredState(accountStore, 'searchText', '');
  const searchText = useSearchText(text);

  function closeSearch(): void {
    setText('');
    openList('all');
  }

  return (
    <>
      <BackHeader onBack={closeSearch}>
        <SearchField value={text} onChangeText={setText} />
      </BackHeader>
      {searchText ? (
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
