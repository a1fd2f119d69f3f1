import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';

import {useTranslation} from 'react-i18next';

import {GradientView} from '@sotto/components/common/GradientView';
import {Logo} from '@sotto/components/common/Logo';
import {Text} from '@sotto/components/common/Text';
import type {Message} from '@sotto/lib/api/types';
import {countCharacters} from '@sotto/lib/text';
import {radii, spacing, type TextVariant} from '@sotto/lib/themes';
import {formatPastDateTime} from '@sotto/lib/time/format';
import {useNow} from '@sotto/lib/time/useNow';
import {useIsCompactWindow} from '@sotto/lib/useIsCompactWindow';

export const MESSAGE_CARD_STYLE: ViewStyle = {
  minHeight: 220,
  justifyContent: 'space-between',
  gap: spacing.xl,
  padding: spacing.xl,
  borderRadius: radii.sheet,
  borderBottomLeftRadius: radii.bubbleTail,
  overflow: 'hidden',
};

function selectTextVariant(text: string, isCompact: boolean): TextVariant {
  const characterCount = countCharacters(text);
  const lineCount = text.split('\n').length;
  if (!isCompact && characterCount <= 60 && lineCount <= 4) {
    return 'display';
  }
  return characterCount <= 160 && lineCount <= 8 ? 'title' : 'bodyStrong';
}

interface MessageCardProps {
  message: Message;
}

export function MessageCard({message}: MessageCardProps): ReactNode {
  const {t} = useTranslation();
  const now = useNow();
  const isCompact = useIsCompactWindow();

  return (
    <GradientView style={MESSAGE_CARD_STYLE}>
      <View style={styles.sender}>
        <Logo size={18} />
        <Text variant="captionStrong" color="onAccent">
          {t('message.anonymous')}
        </Text>
      </View>
      <Text
        selectable
        variant={selectTextVariant(message.text, isCompact)}
        color="onAccent">
        {message.text}
      </Text>
      <Text variant="caption" color="onAccent">
        {formatPastDateTime(message.createdAt, now)}
      </Text>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  sender: {flexDirection: 'row', alignItems: 'center', gap: 10},
});
