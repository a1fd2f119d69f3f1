import {type ReactNode, useEffect, useRef} from 'react';
import {FlatList, type FlatListInstance, StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';
import {useReducedMotion} from 'react-native-reanimated';

import {
  type DesignSelection,
  stickerDesigns,
} from '@sotto/lib/stickers/designs';
import {sizes, spacing} from '@sotto/lib/themes';
import {useIsCompactWindow} from '@sotto/lib/useIsCompactWindow';
import {useLayoutSize} from '@sotto/lib/useLayoutSize';

import {DesignThumbnail} from './DesignThumbnail';

const THUMBNAIL_WIDTH = 60;
const STRIP_PADDING = spacing.md;

export function DesignStrip({
  selectedIndex,
  onSelect,
}: DesignSelection): ReactNode {
  const {t} = useTranslation();
  const listRef = useRef<FlatListInstance>(null);
  const [{width: stripWidth}, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const thumbnailWidth = useIsCompactWindow()
    ? sizes.touchTarget
    : THUMBNAIL_WIDTH;
  const centeredOffset =
    STRIP_PADDING + (selectedIndex + 0.5) * thumbnailWidth - stripWidth / 2;

  useEffect(() => {
    // A hidden tab has no width.
    if (stripWidth === 0) {
      return;
    }
    listRef.current?.scrollToOffset({
      offset: Math.max(0, centeredOffset),
      animated: !isMotionReduced,
    });
  }, [centeredOffset, stripWidth, isMotionReduced]);

  return (
    <View
      role="radiogroup"
      aria-label={t('studio.designs.title')}
      onLayout={handleLayout}>
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        data={stickerDesigns}
        getItemLayout={(_designs, index) => ({
          index,
          length: thumbnailWidth,
          offset: STRIP_PADDING + index * thumbnailWidth,
        })}
        renderItem={({item, index}) => (
          <DesignThumbnail
            design={item}
            width={thumbnailWidth}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        )}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: STRIP_PADDING},
});
