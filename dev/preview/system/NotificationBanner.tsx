import {type ReactNode, useSyncExternalStore} from 'react';

import logoUrl from '../../../assets/images/logo.svg?url';
import {i18n} from '../../../i18n/i18n';
import {device} from '../device';

/** Simulates the system's banner. A CSS animation hides it after a few seconds. */
export function NotificationBanner(): ReactNode {
  const notifications = useSyncExternalStore(
    device.subscribe,
    () => device.records.notifications,
  );

  return notifications.map(({messageId}, index) => (
    <button
      key={messageId ?? index}
      className="notification-banner"
      onClick={() => device.pressNotification(messageId)}>
      <img src={logoUrl} alt="" width={36} height={36} />
      <span>
        <strong>Sotto</strong>
        {messageId === null
          ? i18n.t('notifications.system.test')
          : i18n.t('notifications.system.newMessage')}
      </span>
    </button>
  ));
}
