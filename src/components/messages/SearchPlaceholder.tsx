import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {EmptyState} from '@sotto/components/common/EmptyState';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';

/** Replaces the results while the search field is empty or there is no connection. */
export function SearchPlaceholder(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const variant = isOnline ? 'idle' : 'offline';

  return (
    <EmptyState
      icon={isOnline ? 'magnify' : 'cloud-off-outline'}
      title={t(`search.${variant}.title`)}
      description={t(`search.${variant}.description`)}
    />
  );
}
