import {type ReactNode, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Text} from '@sotto/components/common/Text';
import {TextButton} from '@sotto/components/common/TextButton';
import {Sheet} from '@sotto/components/sheets/Sheet';
import {
  type DesignSelection,
  getDesign,
  stickerDesigns,
} from '@sotto/lib/stickers/designs';
import {sizes, spacing} from '@sotto/lib/themes';

import {DesignGrid} from './DesignGrid';
import {DesignStrip} from './DesignStrip';

interface DesignPickerProps extends DesignSelection {
  /** Shows the grid in place of the strip and its sheet. */
  isExpanded: boolean;
}

export function DesignPicker({
  isExpanded,
  selectedIndex,
  onSelect,
}: DesignPickerProps): ReactNode {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSheetSelect(index: number): void {
    onSelect(index);
    setIsSheetOpen(false);
  }

  return (
    <>
      <View style={styles.header}>
        <Text variant="label" style={styles.name}>
          {getDesign(selectedIndex).name}
          <Text variant="label" color="textMuted">
            {t('studio.designs.position', {
              position: selectedIndex + 1,
              total: stickerDesigns.length,
            })}
          </Text>
        </Text>
        {!isExpanded && (
          <TextButton
            label={t('studio.designs.seeAll')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      {isExpanded ? (
        <ScrollView contentContainerStyle={styles.grid}>
          <DesignGrid
            columnCount={8}
            selectedIndex={selectedIndex}
            onSelect={onSelect}
          />
        </ScrollView>
      ) : (
        <DesignStrip selectedIndex={selectedIndex} onSelect={onSelect} />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('studio.designs.all')}>
        <DesignGrid
          columnCount={4}
          selectedIndex={selectedIndex}
          onSelect={handleSheetSelect}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  name: {flex: 1},
  grid: {paddingHorizontal: spacing.lg},
});
