import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Chip} from '@sotto/components/common/Chip';
import {
  type CategoryFilter,
  PROMPT_CATEGORIES,
} from '@sotto/lib/prompts/prompts';
import {spacing} from '@sotto/lib/themes';
import {useLayoutSize} from '@sotto/lib/useLayoutSize';

const CATEGORY_FILTERS: CategoryFilter[] = ['all', ...PROMPT_CATEGORIES];
/** From this width the chips wrap, since a mouse cannot swipe. */
const MIN_WRAPPING_WIDTH = 500;

interface CategoryChipsProps {
  selectedCategory: CategoryFilter;
  onSelect: (category: CategoryFilter) => void;
}

export function CategoryChips({
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactNode {
  const {t} = useTranslation();
  const [{width}, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View
          role="tablist"
          style={[
            styles.chips,
            width >= MIN_WRAPPING_WIDTH && [styles.wrappingChips, {width}],
          ]}>
          {CATEGORY_FILTERS.map(category => (
            <Chip
              key={category}
              label={t(`prompts.categories.${category}`)}
              isSelected={category === selectedCategory}
              onPress={() => onSelect(category)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  wrappingChips: {flexWrap: 'wrap'},
});
