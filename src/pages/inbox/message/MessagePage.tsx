import {type ReactNode, useEffect} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {MessagePlaceholder} from '@sotto/components/messages/MessagePlaceholder';
import {hasStatus} from '@sotto/lib/api/ApiError';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useMarkMessageRead, useMessageQuery} from '@sotto/lib/queries/messages';
import type {StackPageProps} from '@sotto/navigation/routes';

import {Conversation} from './Conversation';

export function MessagePage({
  navigation,
  route,
}: StackPageProps<'Message'>): ReactNode {
  const {t} = useTranslation();
  const {messageId} = route.params;
  const isOnline = useIsOnline();
  const {data: message, error, refetch} = useMessageQuery(messageId);
  const {mutate: markRead} = useMarkMessageRead();
  const isUnread = message?.read === false;

  useEffect(() => {
    if (isUnread && isOnline) {
      markRead(messageId);
    }
  }, [isUnread, isOnline, markRead, messageId]);

  const header = <StackHeader title={t('message.title')} />;

  if (message === undefined || hasStatus(error, 404)) {
    return (
      <Screen header={header}>
        <MessagePlaceholder error={error} onRetry={refetch}>
          <Button
            label={t('message.notFound.openInbox')}
            icon="inbox"
            onPress={() => navigation.popTo('Tabs', {screen: 'Inbox'})}
          />
        </MessagePlaceholder>
      </Screen>
    );
  }
  return <Conversation key={message.id} header={header} message={message} />;
}
