import {type ReactNode, useCallback, useLayoutEffect, useRef} from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  type ScrollViewInstance,
  View,
} from 'react-native';

import {useTranslation} from 'react-i18next';

import {
  type DesignSelection,
  stickerDesigns,
} from '@sotto/lib/stickers/designs';
import {joinContent} from '@sotto/lib/stickers/stickerContent';
import {createThemedStyles, radii} from '@sotto/lib/themes';
import type {Size} from '@sotto/lib/useLayoutSize';

import {Sticker, type StickerOptions} from './Sticker';

interface StickerPagerProps
  extends DesignSelection, Omit<StickerOptions, 'design'> {
  pageSize: Size;
  stickerWidth: number;
}

/** One page per design. Only the selected page and its neighbors render their stickers. */
export function StickerPager({
  pageSize,
  stickerWidth,
  selectedIndex,
  onSelect,
  content,
  link,
}: StickerPagerProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const visibleIndexRef = useRef(0);

  const scrollToSelection = useCallback(() => {
    // A swipe selects the visible page, and scrolling then would interrupt it.
    if (selectedIndex !== visibleIndexRef.current) {
      scrollViewRef.current?.scrollTo({
        x: selectedIndex * pageSize.width,
        animated: false,
      });
    }
  }, [selectedIndex, pageSize.width]);

  useLayoutEffect(scrollToSelection, [scrollToSelection]);

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / pageSize.width);
    if (index !== visibleIndexRef.current && index in stickerDesigns) {
      visibleIndexRef.current = index;
      onSelect(index);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="group"
      aria-label={t('studio.preview')}
      tabIndex={0}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={scrollToSelection}>
      {stickerDesigns.map((design, index) => (
        <View
          key={design.id}
          aria-hidden={index !== selectedIndex}
          style={[
            styles.page,
            {width: pageSize.width, height: pageSize.height},
          ]}>
          {Math.abs(index - selectedIndex) <= 1 && (
            <View
              accessible
              role="img"
              aria-label={`${design.name}: ${joinContent(content)}`}
              style={styles.sticker}>
              <Sticker
                design={design}
                content={content}
                link={link}
                width={stickerWidth}
              />
            </View>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {alignItems: 'center', justifyContent: 'center'},
  sticker: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
}));
