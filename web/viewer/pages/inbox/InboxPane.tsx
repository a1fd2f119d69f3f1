import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {IconButton} from '@sotto/components/common/IconButton';
import {TabHeader} from '@sotto/components/common/TabHeader';
import {MessageFilterTabs} from '@sotto/components/messages/MessageFilterTabs';
import {StreakPill} from '@sotto/components/streak/StreakPill';
import type {MessageFilter} from '@sotto/lib/queries/messageCache';
import {spacing} from '@sotto/lib/themes';

import {useProfileQuery} from '../../session/queries';
import {EmptyInbox} from './EmptyInbox';
import {ReadOnlyMessageList} from './ReadOnlyMessageList';
import {useInboxRoute} from './useInboxRoute';

interface InboxPaneProps {
  filter: MessageFilter;
}

export function InboxPane({filter}: InboxPaneProps): ReactNode {
  const {t} = useTranslation();
  const {data: profile} = useProfileQuery();
  const {openList} = useInboxRoute();

  return (
    <>
      <TabHeader title={t('inbox.title')}>
        <View style={styles.controls}>
          {profile && <StreakPill dayCount={profile.streakDays} />}
          <IconButton
            label={t('search.open')}
            icon="magnify"
            hasBackground
            onPress={() => openList('search')}
          />
        </View>
      </TabHeader>
      {/* Without a wrapper, a long list would shrink the tabs. */}
      <View>
        <MessageFilterTabs filter={filter} onChange={openList} />
      </View>
      <ReadOnlyMessageList
        key={filter}
        parameters={{filter}}
        emptyState={<EmptyInbox filter={filter} link={profile?.link} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.xs,
  },
});
