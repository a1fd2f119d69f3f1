import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AdBanner} from '@sotto/components/ads/AdBanner';
import {IconButton} from '@sotto/components/common/IconButton';
import {Screen} from '@sotto/components/common/Screen';
import {TabHeader} from '@sotto/components/common/TabHeader';
import {MessageFilterTabs} from '@sotto/components/messages/MessageFilterTabs';
import {NotificationPrompt} from '@sotto/components/notifications/NotificationPrompt';
import {StreakCounter} from '@sotto/components/streak/StreakCounter';
import type {MessageFilter} from '@sotto/lib/queries/messageCache';
import {useMessageListQuery} from '@sotto/lib/queries/messages';
import {spacing} from '@sotto/lib/themes';

import {EmptyInbox} from './EmptyInbox';
import {MarkAllReadButton} from './MarkAllReadButton';
import {PausedBanner} from './PausedBanner';
import {SelectableMessageList} from './SelectableMessageList';
import {SelectionHeader} from './SelectionHeader';
import {useMessageSelection} from './useMessageSelection';

export function InboxPage(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const selection = useMessageSelection();
  const [filter, setFilter] = useState<MessageFilter>('all');
  // Both lists stay loaded, so each tab opens at once and is saved for offline reading.
  const queries = {
    all: useMessageListQuery({filter: 'all'}),
    unanswered: useMessageListQuery({filter: 'unanswered'}),
  };

  function changeFilter(newFilter: MessageFilter): void {
    selection.clearSelection();
    setFilter(newFilter);
  }

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} />
  ) : (
    <TabHeader title={t('inbox.title')}>
      <StreakCounter />
      <IconButton
        label={t('search.open')}
        icon="magnify"
        hasBackground
        onPress={() => navigation.navigate('Search')}
      />
    </TabHeader>
  );

  return (
    <Screen
      header={header}
      isScrollable={false}
      offlineDetail={queries[filter].data && t('inbox.offlineDetail')}>
      <View style={styles.toolbar}>
        <MessageFilterTabs filter={filter} onChange={changeFilter} />
        {!selection.isActive && <MarkAllReadButton />}
      </View>
      <PausedBanner />
      <SelectableMessageList
        key={filter}
        query={queries[filter]}
        selection={selection}
        header={<NotificationPrompt style={styles.notice} />}
        emptyState={<EmptyInbox filter={filter} />}
      />
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {marginBottom: spacing.md},
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    paddingRight: spacing.lg,
  },
});
