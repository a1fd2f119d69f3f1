import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ErrorState} from '@sotto/components/common/ErrorState';
import {MessagePlaceholder} from '@sotto/components/messages/MessagePlaceholder';
import {Studio} from '@sotto/components/stickers/Studio';
import {spacing} from '@sotto/lib/themes';

import {useProfileQuery} from '../../session/queries';
import {FullHeightPage} from '../FullHeightPage';
import {PageColumn} from '../PageColumn';
import {PageSkeleton} from '../PageSkeleton';
import {useStickerSource} from './useStickerSource';

const MAX_STUDIO_WIDTH = 1200;

export function StudioPage(): ReactNode {
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  const {source, error, refetch} = useStickerSource();

  if (profile === undefined) {
    return profileQuery.error ? (
      <ErrorState error={profileQuery.error} onRetry={profileQuery.refetch} />
    ) : (
      <PageSkeleton />
    );
  }
  if (source === null) {
    return (
      <PageColumn>
        <View style={styles.placeholder}>
          <MessagePlaceholder error={error} onRetry={refetch} />
        </View>
      </PageColumn>
    );
  }
  return (
    <FullHeightPage maxWidth={MAX_STUDIO_WIDTH}>
      <Studio
        link={profile.link}
        headline={profile.sendPageHeadline}
        source={source}
      />
    </FullHeightPage>
  );
}

const styles = StyleSheet.create({
  placeholder: {flex: 1, padding: spacing.lg},
});
