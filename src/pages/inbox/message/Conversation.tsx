import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {Screen} from '@sotto/components/common/Screen';
import {TextButton} from '@sotto/components/common/TextButton';
import {MessageCard} from '@sotto/components/messages/MessageCard';
import {ReplyBubble} from '@sotto/components/messages/ReplyBubble';
import {DeleteReplySheet} from '@sotto/components/sheets/DeleteReplySheet';
import type {Message} from '@sotto/lib/api/types';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useServices} from '@sotto/lib/services/context';
import {deleteReplyDraft, loadReplyDraft} from '@sotto/lib/storage/replyDrafts';

import {MessageActionBar} from './MessageActionBar';
import {ReplyComposer} from './ReplyComposer';

interface ConversationProps {
  header: ReactNode;
  message: Message;
}

export function Conversation({header, message}: ConversationProps): ReactNode {
  const {t} = useTranslation();
  const {accountStore} = useServices();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(() => {
    const draft = loadReplyDraft(accountStore, message.id);
    // A draft equals the reply when the response to its request was lost.
    return draft !== null && draft.trim() !== message.reply?.text;
  });
  const [isDeletingReply, setIsDeletingReply] = useState(false);

  function stopEditing(): void {
    deleteReplyDraft(accountStore, message.id);
    setIsEditing(false);
  }

  const composer = (
    <View>
      {message.reply && (
        <View style={styles.editActions}>
          <TextButton
            label={t('reply.delete')}
            color="danger"
            onPress={() => setIsDeletingReply(true)}
            isDisabled={!isOnline}
          />
          <TextButton
            label={t('common.cancel')}
            color="textMuted"
            onPress={stopEditing}
          />
        </View>
      )}
      <ReplyComposer
        key={message.reply?.createdAt}
        message={message}
        onSaved={stopEditing}
      />
    </View>
  );

  return (
    <Screen
      header={header}
      footer={
        isEditing || !message.reply ? composer : !isOnline && <OfflineHint />
      }>
      <MessageCard message={message} />
      <MessageActionBar message={message} />
      {message.reply && (
        <ReplyBubble
          reply={message.reply}
          action={
            !isEditing && (
              <TextButton
                label={t('reply.edit')}
                accessibilityLabel={t('reply.editLabel')}
                onPress={() => setIsEditing(true)}
                isDisabled={!isOnline}
              />
            )
          }
        />
      )}
      <DeleteReplySheet
        message={message}
        isOpen={isDeletingReply}
        onClose={() => setIsDeletingReply(false)}
        onDeleted={stopEditing}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  editActions: {flexDirection: 'row', justifyContent: 'space-between'},
});
