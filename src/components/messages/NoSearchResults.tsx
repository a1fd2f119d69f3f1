import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {EmptyState} from '@sotto/components/common/EmptyState';

interface NoSearchResultsProps {
  searchText: string;
}

export function NoSearchResults({searchText}: NoSearchResultsProps): ReactNode {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="magnify-close"
      title={t('search.noResults.title')}
      description={t('search.noResults.description', {query: searchText})}
    />
  );
}
