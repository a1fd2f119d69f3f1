import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '@sotto/lib/api/ApiError';

import {Button} from './Button';
import {EmptyState} from './EmptyState';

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
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
