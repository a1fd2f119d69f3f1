import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {EmptyState} from '@sotto/components/common/EmptyState';
import type {IconName} from '@sotto/components/common/Icon';
import {RetryButton} from '@sotto/components/common/RetryButton';
import {Screen} from '@sotto/components/common/Screen';

interface RewardFailureProps {
  icon: IconName;
  title: string;
  description: string;
  onRetry: () => void;
  onClose: () => void;
}

export function RewardFailure({
  onRetry,
  onClose,
  ...content
}: RewardFailureProps): ReactNode {
  const {t} = useTranslation();

  return (
    <Screen>
      <EmptyState {...content}>
        <RetryButton onPress={onRetry} />
        <Button
          label={t('rewardVideo.close')}
          variant="secondary"
          onPress={onClose}
        />
      </EmptyState>
    </Screen>
  );
}
