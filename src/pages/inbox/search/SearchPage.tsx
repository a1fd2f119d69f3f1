import {type ReactNode, useState} from 'react';

import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {SearchField} from '@sotto/components/messages/SearchField';
import {SearchPlaceholder} from '@sotto/components/messages/SearchPlaceholder';
import {useSearchText} from '@sotto/components/messages/useSearchText';

import {SelectionHeader} from '../SelectionHeader';
import {useMessageSelection} from '../useMessageSelection';
import {SearchResults} from './SearchResults';

export function SearchPage(): ReactNode {
  const selection = useMessageSelection();
  const [text, setText] = useState('');
  const searchText = useSearchText(text);

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} />
  ) : (
    <StackHeader>
      <SearchField value={text} onChangeText={setText} />
    </StackHeader>
  );

  return (
    <Screen header={header} isScrollable={!searchText}>
      {searchText ? (
        <SearchResults searchText={searchText} selection={selection} />
      ) : (
        <SearchPlaceholder />
      )}
    </Screen>
  );
}
