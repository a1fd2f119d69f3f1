import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Text} from '@sotto/components/common/Text';
import {
  type DesignSelection,
  stickerDesigns,
} from '@sotto/lib/stickers/designs';
import {spacing} from '@sotto/lib/themes';

import {DesignThumbnail} from './DesignThumbnail';

interface DesignGridProps extends DesignSelection {
  columnCount: number;
}

export function DesignGrid({
  columnCount,
  selectedIndex,
  onSelect,
}: DesignGridProps): ReactNode {
  const {t} = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t('studio.designs.all')}
      style={styles.grid}>
      {stickerDesigns.map((design, index) => (
        <DesignThumbnail
          key={design.id}
          design={design}
          width={`${100 / columnCount}%`}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}>
          <Text
            variant="captionStrong"
            color={index === selectedIndex ? 'accentText' : 'textMuted'}
            align="center"
            style={styles.name}>
            {design.name}
          </Text>
        </DesignThumbnail>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  name: {fontSize: 11},
});
