import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@sotto/lib/network/useIsOnline';

import {Hint} from './Hint';

interface OfflineHintProps {
  text?: string;
}

/** Says why the controls beside it are disabled. It renders nothing while online. */
export function OfflineHint({text}: OfflineHintProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Hint icon="cloud-off-outline" text={text ?? t('offline.hint')} />
  );
}
