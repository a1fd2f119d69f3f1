import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {RadioRow} from '@sotto/components/common/rows/RadioRow';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {
  getPauseEndTime,
  PAUSE_DURATIONS,
  type PauseDuration,
} from '@sotto/lib/pause/durations';
import {formatPauseEnd} from '@sotto/lib/pause/format';
import {useActivePause} from '@sotto/lib/pause/useActivePause';
import {usePauseLink, useResumeLink} from '@sotto/lib/queries/pause';
import {useNow} from '@sotto/lib/time/useNow';
import {useToast} from '@sotto/lib/toasts/context';

import {StatusCard} from '../StatusCard';

export function PausePage(): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const now = useNow();
  const pause = useActivePause();
  const pauseLink = usePauseLink();
  const resumeLink = useResumeLink();
  const isDisabled = !isOnline || pauseLink.isPending || resumeLink.isPending;
  const selectedDuration = pauseLink.isPending
    ? pauseLink.variables
    : pause?.duration;

  function startPause(duration: PauseDuration): void {
    pauseLink.mutate(duration, {onSuccess: () => showToast(t('pause.paused'))});
  }

  function describeOption(duration: PauseDuration): string {
    const endTime =
      duration === pause?.duration
        ? pause.endTime
        : getPauseEndTime(duration, now);
    return formatPauseEnd('option', endTime, now);
  }

  return (
    <Screen
      header={<StackHeader title={t('pause.title')} />}
      footer={
        pause && (
          <Button
            label={t('pause.resumeNow')}
            icon="play"
            onPress={resumeLink.mutate}
            isDisabled={isDisabled}
            isLoading={resumeLink.isPending}
          />
        )
      }>
      {pause ? (
        <StatusCard
          variant="warning"
          icon="pause-circle"
          title={formatPauseEnd('title', pause.endTime, now)}
          description={t('pause.pausedDescription')}
        />
      ) : (
        <StatusCard
          variant="accent"
          icon="check-circle"
          title={t('pause.openTitle')}
          description={t('pause.openDescription')}
        />
      )}
      <OfflineHint />
      <RowGroup role="radiogroup">
        {PAUSE_DURATIONS.map(duration => (
          <RadioRow
            key={duration}
            label={t(`pause.durations.${duration}`)}
            description={describeOption(duration)}
            isSelected={duration === selectedDuration}
            onSelect={() => startPause(duration)}
            isDisabled={isDisabled}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
