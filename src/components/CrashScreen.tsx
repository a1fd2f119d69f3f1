import type {ReactNode} from 'react';

import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {Button} from './common/Button';
import {EmptyState} from './common/EmptyState';
import {Screen} from './common/Screen';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  const {t} = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="alert-outline"
        title={t('crash.title')}
        description={t('crash.description')}>
        <Button
          label={t('common.retry')}
          icon="refresh"
          onPress={resetErrorBoundary}
        />
      </EmptyState>
    </Screen>
  );
}
