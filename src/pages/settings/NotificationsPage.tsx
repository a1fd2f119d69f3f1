import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {Hint} from '@sotto/components/common/Hint';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {RowLayout} from '@sotto/components/common/rows/RowLayout';
import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {InstantNotificationsSwitch} from '@sotto/components/notifications/InstantNotificationsSwitch';
import {NotificationPreview} from '@sotto/components/notifications/NotificationPreview';
import {NotificationsSwitch} from '@sotto/components/notifications/NotificationsSwitch';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {
  useNotificationStatus,
  useSendTestNotification,
} from '@sotto/lib/queries/notifications';
import {usePhoneServices} from '@sotto/lib/services/context';
import {useToast} from '@sotto/lib/toasts/context';

export function NotificationsPage(): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const {foregroundService} = usePhoneServices();
  const isOnline = useIsOnline();
  const isOn = useNotificationStatus() === 'on';
  const sendTestNotification = useSendTestNotification();

  function sendTest(): void {
    sendTestNotification.mutate(undefined, {
      onSuccess: () => showToast(t('notifications.test.sent')),
    });
  }

  const deliveryRow = foregroundService ? (
    <InstantNotificationsSwitch />
  ) : (
    <RowLayout
      icon="clock-outline"
      label={t('notifications.delay.label')}
      description={t('notifications.delay.explanation')}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('notifications.title')} />}
      footer={
        <>
          <OfflineHint />
          <Button
            label={t('notifications.test.send')}
            icon="bell-ring-outline"
            variant="secondary"
            isDisabled={!isOn || !isOnline}
            isLoading={sendTestNotification.isPending}
            onPress={sendTest}
          />
        </>
      }>
      <NotificationPreview />
      <RowGroup>
        <NotificationsSwitch />
        {isOn && deliveryRow}
      </RowGroup>
      {isOn && <Hint icon="cellphone" text={t('notifications.deviceHint')} />}
    </Screen>
  );
}
