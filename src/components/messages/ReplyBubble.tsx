import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Card} from '@sotto/components/common/Card';
import {Text} from '@sotto/components/common/Text';
import type {Schemas} from '@sotto/lib/api/types';
import {radii, sizes, spacing} from '@sotto/lib/themes';
import {formatRelativeTime} from '@sotto/lib/time/format';
import {useNow} from '@sotto/lib/time/useNow';

interface ReplyBubbleProps {
  reply: Schemas['Reply'];
  action?: ReactNode;
}

export function ReplyBubble({reply, action}: ReplyBubbleProps): ReactNode {
  const {t} = useTranslation();
  const now = useNow();

  return (
    <Card style={styles.bubble}>
      <View style={styles.header}>
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {t('reply.caption', {time: formatRelativeTime(reply.createdAt, now)})}
        </Text>
        {action}
      </View>
      <Text selectable style={styles.text}>
        {reply.text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: 0,
    marginTop: spacing.sm,
    marginLeft: 48,
    paddingTop: spacing.xs,
    borderBottomRightRadius: radii.bubbleTail,
    overflow: 'hidden',
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  caption: {flex: 1},
  text: {fontSize: 18, lineHeight: 25},
});
