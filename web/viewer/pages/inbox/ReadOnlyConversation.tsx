import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';
import {useLocation} from 'wouter';

import {Button} from '@sotto/components/common/Button';
import {Hint} from '@sotto/components/common/Hint';
import {MessageCard} from '@sotto/components/messages/MessageCard';
import {ReplyBubble} from '@sotto/components/messages/ReplyBubble';
import type {Message} from '@sotto/lib/api/types';

import {buildStudioUrl} from '../../routes';

interface ReadOnlyConversationProps {
  message: Message;
}

export function ReadOnlyConversation({
  message,
}: ReadOnlyConversationProps): ReactNode {
  const {t} = useTranslation();
  const [, navigate] = useLocation();

  return (
    <>
      <View>
        <MessageCard message={message} />
        {message.reply && <ReplyBubble reply={message.reply} />}
      </View>
      <Button
        label={t('common.makeSticker')}
        icon="sticker-emoji"
        variant="secondary"
        onPress={() => navigate(buildStudioUrl({messageId: message.id}))}
      />
      <Hint
        icon="cellphone"
        text={t(message.reply ? 'viewer.editReplyHint' : 'viewer.replyHint')}
      />
    </>
  );
}
