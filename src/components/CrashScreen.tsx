import type {ReactNode} from 'react';

import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './common/EmptyState';
import {RetryButton} from './common/RetryButton';
import {Screen} from './common/Screen';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  const {t} = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="alert-outline"
        title={t('crash.title')}
        description={t('crash.description')}>
        <RetryButton onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
