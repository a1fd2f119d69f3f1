import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {MessagePlaceholder} from '@sotto/components/messages/MessagePlaceholder';
import {Studio} from '@sotto/components/stickers/Studio';
import {spacing} from '@sotto/lib/themes';

import type {ViewerProfile} from '../../session/queries';
import {PageColumn} from '../PageColumn';
import {useStickerSource} from './useStickerSource';

const MAX_STUDIO_WIDTH = 1200;

interface StudioPageProps {
  profile: ViewerProfile;
}

export function StudioPage({profile}: StudioPageProps): ReactNode {
  const {source, error, refetch} = useStickerSource();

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
    <PageColumn maxWidth={MAX_STUDIO_WIDTH}>
      <Studio
        link={profile.link}
        headline={profile.sendPageHeadline}
        source={source}
      />
    </PageColumn>
  );
}

const styles = StyleSheet.create({
  placeholder: {flex: 1, padding: spacing.lg},
});
