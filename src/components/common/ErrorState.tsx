import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '@sotto/lib/api/ApiError';

import {EmptyState} from './EmptyState';
import {RetryButton} from './RetryButton';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({error, onRetry}: ErrorStateProps): ReactNode {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('errors.loadFailed')}
      description={getErrorMessage(error)}>
      <RetryButton onPress={onRetry} />
    </EmptyState>
  );
}
