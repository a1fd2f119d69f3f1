import {useTranslation} from 'react-i18next';

import type {IconName} from '@sotto/components/common/Icon';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useIsSenderBlocked} from '@sotto/lib/queries/blocks';

/** An action that is confirmed in a sheet and needs the server. */
export type MessageAction = 'report' | 'block' | 'delete';

interface MessageActionOption {
  action: MessageAction;
  label: string;
  icon: IconName;
  isDisabled: boolean;
}

export function useMessageActions(messageId: string): MessageActionOption[] {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isSenderBlocked = useIsSenderBlocked(messageId);

  return [
    {
      action: 'report',
      label: t('message.report'),
      icon: 'flag-outline',
      isDisabled: !isOnline,
    },
    {
      action: 'block',
      label: t(isSenderBlocked ? 'message.blocked' : 'message.block'),
      icon: 'cancel',
      isDisabled: !isOnline || isSenderBlocked,
    },
    {
      action: 'delete',
      label: t('message.delete'),
      icon: 'trash-can-outline',
      isDisabled: !isOnline,
    },
  ];
}
