import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@sotto/components/common/rows/SwitchRow';
import {useInstantNotifications} from '@sotto/lib/queries/notifications';

export function InstantNotificationsSwitch(): ReactNode {
  const {t} = useTranslation();
  const [isOn, setIsOn] = useInstantNotifications();

  return (
    <SwitchRow
      icon="lightning-bolt-outline"
      label={t('notifications.instant.label')}
      description={t(
        isOn ? 'notifications.instant.on' : 'notifications.instant.off',
      )}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
