import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {getArtwork} from '@sotto/lib/stickers/artwork';
import type {StickerDesign} from '@sotto/lib/stickers/designs';

interface StickerArtworkProps {
  design: StickerDesign;
}

/** Fills its parent. */
export const StickerArtwork = memo(
  ({design}: StickerArtworkProps): ReactNode => {
    const Artwork = getArtwork(design.background);

    return (
      <View style={styles.artwork}>
        <Artwork width="100%" height="100%" preserveAspectRatio="none" />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  // The negative inset covers the row and column that a capture gains when it rounds a fractional size up.
  artwork: {position: 'absolute', inset: -1},
});
