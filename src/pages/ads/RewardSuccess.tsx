import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {EmptyState} from '@sotto/components/common/EmptyState';
import {Screen} from '@sotto/components/common/Screen';
import {FreezeCard} from '@sotto/components/streak/FreezeCard';
import {useAccount} from '@sotto/lib/queries/account';

interface RewardSuccessProps {
  onClose: () => void;
}

export function RewardSuccess({onClose}: RewardSuccessProps): ReactNode {
  const {t} = useTranslation();
  const {streakFreezes} = useAccount();

  return (
    <Screen
      footer={
        <>
          <FreezeCard freezeCount={streakFreezes} />
          <Button label={t('rewardVideo.success.done')} onPress={onClose} />
        </>
      }>
      <EmptyState
        icon="snowflake"
        title={t('rewardVideo.success.title')}
        description={t('rewardVideo.success.description')}
      />
    </Screen>
  );
}
