import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';
import Animated from 'react-native-reanimated';

import {CheckMark} from '@sotto/components/common/CheckMark';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {collapseWhitespace} from '@sotto/lib/text';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

import {MessageAvatar} from './MessageAvatar';
import {RepliedBadge} from './RepliedBadge';
import {useSlideInAnimation} from './useSlideInAnimation';

// The props are primitives and stable callbacks, so a refetch renders only the rows that changed.
interface MessageRowProps {
  id: string;
  text: string;
  timeLabel: string;
  isRead: boolean;
  hasReply: boolean;
  replyPreview?: string;
  /** The message arrived while the list was on screen. */
  isNew: boolean;
  isSelectable: boolean;
  isSelected: boolean;
  onPress: (id: string) => void;
  onLongPress?: (id: string) => void;
}

export const MessageRow = memo(function MessageRowContent({
  id,
  text,
  timeLabel,
  isRead,
  hasReply,
  replyPreview,
  isNew,
  isSelectable,
  isSelected,
  onPress,
  onLongPress,
}: MessageRowProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const slideInStyle = useSlideInAnimation(id, isNew);
  const replyLabel =
    replyPreview &&
    t('search.replyPreview', {text: collapseWhitespace(replyPreview)});
  const labelParts = [
    !isRead && t('message.unread'),
    text,
    replyLabel,
    timeLabel,
    hasReply && t('message.replied'),
  ];

  return (
    <Animated.View style={slideInStyle}>
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelectable ? isSelected : undefined}
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(id)}
        onLongPress={onLongPress && (() => onLongPress(id))}
        style={[styles.row, isSelected && styles.selectedRow]}>
        <MessageAvatar isRead={isRead} />
        <View style={styles.texts}>
          <Text variant={isRead ? 'body' : 'bodyStrong'} numberOfLines={2}>
            {collapseWhitespace(text)}
          </Text>
          {replyLabel !== undefined && (
            <Text variant="caption" color="accentText" numberOfLines={1}>
              {replyLabel}
            </Text>
          )}
          <View style={styles.details}>
            <Text variant="caption" color="textMuted">
              {timeLabel}
            </Text>
            {hasReply && <RepliedBadge />}
          </View>
        </View>
        {isSelectable && <CheckMark isChecked={isSelected} />}
        {!isSelectable && !isRead && <View style={styles.unreadDot} />}
      </Touchable>
    </Animated.View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: 13,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedRow: {borderColor: colors.accentText},
  texts: {flex: 1, gap: 3},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.accentText,
  },
}));
