import {type ReactNode, useState} from 'react';

import {useTranslation} from 'react-i18next';
import {useDebounce} from 'use-debounce';

import {SelectionHeader} from '../SelectionHeader';
import {useMessageSelection} from '../useMessageSelection';
import {SearchResults} from './SearchResults';
import {EmptyState} from '@sotto/components/common/EmptyState';
import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {
  SEARCH_DEBOUNCE_DELAY_MS,
  SearchField,
} from '@sotto/components/messages/SearchField';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';

export function SearchPage(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const selection = useMessageSelection();
  const [text, setText] = useState('');
  const [searchText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_DELAY_MS);
  const hasResults = isOnline && searchText !== '';
  const placeholderName = isOnline ? 'idle' : 'offline';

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
        <EmptyState
          icon={isOnline ? 'magnify' : 'cloud-off-outline'}
          title={t(`search.${placeholderName}.title`)}
          description={t(`search.${placeholderName}.description`)}
        />
      )}
    </Screen>
  );
}
