import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Message} from '@sotto/lib/api/types';
import {spacing} from '@sotto/lib/themes';

import {MessageActionSheets} from '../MessageActionSheets';
import {useMessageActions, type MessageAction} from '../useMessageActions';
import {useOpenMessageSticker} from '../useOpenMessageSticker';
import {ActionTile} from './ActionTile';

interface MessageActionBarProps {
  message: Message;
}

export function MessageActionBar({message}: MessageActionBarProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const actions = useMessageActions(message.id);
  const openSticker = useOpenMessageSticker(message);
  const [openAction, setOpenAction] = useState<MessageAction | null>(null);

  return (
    <View style={styles.bar}>
      <ActionTile
        label={t('common.makeSticker')}
        icon="sticker-emoji"
        iconColor="accentText"
        onPress={openSticker}
      />
      {actions.map(({action, label, icon, isDisabled}) => (
        <ActionTile
          key={action}
          label={label}
          icon={icon}
          onPress={() => setOpenAction(action)}
          isDisabled={isDisabled}
        />
      ))}
      <MessageActionSheets
        messageId={message.id}
        action={openAction}
        onClose={() => setOpenAction(null)}
        onRemoved={navigation.goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
