import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Chip} from '@sotto/components/common/Chip';
import type {MessageFilter} from '@sotto/lib/queries/messageCache';
import {useMessageCountsQuery} from '@sotto/lib/queries/messages';
import {formatCappedCount} from '@sotto/lib/text';
import {spacing} from '@sotto/lib/themes';

interface MessageFilterTabsProps {
  filter: MessageFilter;
  onChange: (filter: MessageFilter) => void;
}

export function MessageFilterTabs({
  filter,
  onChange,
}: MessageFilterTabsProps): ReactNode {
  const {t} = useTranslation();
  const unansweredCount = useMessageCountsQuery().data?.unanswered;

  return (
    <View role="tablist" style={styles.tabs}>
      <Chip
        label={t('inbox.all')}
        isSelected={filter === 'all'}
        onPress={() => onChange('all')}
      />
      <Chip
        label={t('inbox.unanswered')}
        detail={
          unansweredCount ? formatCappedCount(unansweredCount) : undefined
        }
        isSelected={filter === 'unanswered'}
        onPress={() => onChange('unanswered')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
