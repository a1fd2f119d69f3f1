import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {EmptyState} from '@sotto/components/common/EmptyState';
import {RetryButton} from '@sotto/components/common/RetryButton';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';

/** Retry reloads the document, because a failed dynamic import is cached until then. */
export function PageLoadError(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('errors.loadFailed')}
      description={t(isOnline ? 'errors.unexpected' : 'viewer.offlinePage')}>
      <RetryButton
        onPress={() => window.location.reload()}
        isDisabled={!isOnline}
      />
    </EmptyState>
  );
}
