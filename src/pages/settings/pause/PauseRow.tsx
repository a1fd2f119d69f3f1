import type {ReactNode} from 'react';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {formatPauseEnd} from '@sotto/lib/pause/format';
import {useActivePause} from '@sotto/lib/pause/useActivePause';
import {useNow} from '@sotto/lib/time/useNow';

export function PauseRow(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const pause = useActivePause();

  return (
    <ActionRow
      icon={pause ? 'pause-circle' : 'pause-circle-outline'}
      iconColor={pause ? 'warning' : 'textMuted'}
      label={t('pause.title')}
      value={pause ? formatPauseEnd('row', pause.endTime, now) : t('pause.off')}
      onPress={() => navigation.navigate('Pause')}
    />
  );
}
