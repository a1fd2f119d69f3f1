import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {WatchAdButton} from '@sotto/components/ads/WatchAdButton';
import {Button} from '@sotto/components/common/Button';
import {Hint} from '@sotto/components/common/Hint';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {RowLayout} from '@sotto/components/common/rows/RowLayout';
import {useAccount} from '@sotto/lib/queries/account';
import {usePhoneServices} from '@sotto/lib/services/context';
import {MAX_FREEZE_COUNT} from '@sotto/lib/streak';

import {FreezeCard} from './FreezeCard';

interface FreezeSectionProps {
  onClose: () => void;
}

export function FreezeSection({onClose}: FreezeSectionProps): ReactNode {
  const {t} = useTranslation();
  const {adSlot} = usePhoneServices();
  const {streakFreezes, adsRemoved} = useAccount();

  if (adSlot && !adsRemoved && streakFreezes < MAX_FREEZE_COUNT) {
    return (
      <>
        <FreezeCard freezeCount={streakFreezes} />
        <WatchAdButton adSlot={adSlot} onStart={onClose} />
      </>
    );
  }

  const hint = adsRemoved ? (
    <Hint icon="star-four-points-outline" text={t('freezes.adsRemoved')} />
  ) : (
    <Hint icon="check-circle-outline" text={t('freezes.full')} />
  );

  return (
    <>
      {streakFreezes > 0 ? (
        <FreezeCard freezeCount={streakFreezes} />
      ) : (
        <RowGroup>
          <RowLayout
            icon="calendar-check-outline"
            label={t('streak.rule.label')}
            description={t('streak.rule.description')}
          />
        </RowGroup>
      )}
      {adSlot && hint}
      <Button label={t('streak.close')} variant="secondary" onPress={onClose} />
    </>
  );
}
