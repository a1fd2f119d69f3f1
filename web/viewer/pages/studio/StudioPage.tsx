import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useSearchParams} from 'wouter';

import {ErrorState} from '@sotto/components/common/ErrorState';
import {MessagePlaceholder} from '@sotto/components/messages/MessagePlaceholder';
import {Studio} from '@sotto/components/stickers/Studio';
import {useStickerSource} from '@sotto/lib/stickers/useStickerSource';
import {spacing} from '@sotto/lib/themes';

import {useProfileQuery} from '../../session/queries';
import {FullHeightPage} from '../FullHeightPage';
import {PageColumn} from '../PageColumn';
import {PageSkeleton} from '../PageSkeleton';

const MAX_STUDIO_WIDTH = 1200;

export function StudioPage(): ReactNode {
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  const [searchParams] = useSearchParams();
  const parameters = useMemo(
    () => Object.fromEntries(searchParams),
    [searchParams],
  );
  const {source, error, refetch} = useStickerSource(parameters);

  if (profile === undefined) {
    return profileQuery.error ? (
      <ErrorState error={profileQuery.error} onRetry={profileQuery.refetch} />
    ) : (
      <PageSkeleton />
    );
  }
  if (source === undefined) {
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
