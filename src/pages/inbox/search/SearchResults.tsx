import type {ReactNode} from 'react';

import {NoSearchResults} from '@sotto/components/messages/NoSearchResults';
import {useMessageListQuery} from '@sotto/lib/queries/messages';

import {SelectableMessageList} from '../SelectableMessageList';
import type {MessageSelection} from '../useMessageSelection';

interface SearchResultsProps {
  searchText: string;
  selection: MessageSelection;
}

export function SearchResults({
  searchText,
  selection,
}: SearchResultsProps): ReactNode {
  const query = useMessageListQuery({filter: 'all', query: searchText});

  return (
    <SelectableMessageList
      key={searchText}
      query={query}
      selection={selection}
      isReplyShown
      emptyState={<NoSearchResults searchText={searchText} />}
    />
  );
}
