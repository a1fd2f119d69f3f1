import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {EmptyState} from '@sotto/components/common/EmptyState';
import {ErrorState} from '@sotto/components/common/ErrorState';
import {Skeleton} from '@sotto/components/common/Skeleton';
import {SkeletonBlock} from '@sotto/components/common/SkeletonBlock';
import {Text} from '@sotto/components/common/Text';
import {
  type FilterTerm,
  MAX_FILTER_TERM_COUNT,
  useDeleteFilterTerm,
  useFilterTermsQuery,
} from '@sotto/lib/queries/filterTerms';
import {sizes, spacing} from '@sotto/lib/themes';
import {useToast} from '@sotto/lib/toasts/context';

import {FilterTermChip} from './FilterTermChip';

const SKELETON_CHIP_WIDTHS = [84, 112, 96, 168, 68];

export function FilterTermList(): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const {data: filterTerms, error, refetch} = useFilterTermsQuery();
  const deleteFilterTerm = useDeleteFilterTerm();
  const pendingTermId = deleteFilterTerm.isPending
    ? deleteFilterTerm.variables
    : null;

  function removeTerm({id, term}: FilterTerm): void {
    deleteFilterTerm.mutate(id, {
      onSuccess: () => showToast(t('filteredWords.removed', {term})),
    });
  }

  if (filterTerms === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton style={styles.list}>
        <SkeletonBlock width={64} height={18} />
        <View style={styles.chips}>
          {SKELETON_CHIP_WIDTHS.map(width => (
            <SkeletonBlock
              key={width}
              width={width}
              height={sizes.touchTarget}
            />
          ))}
        </View>
      </Skeleton>
    );
  }
  if (filterTerms.length === 0) {
    return (
      <EmptyState
        icon="filter"
        title={t('filteredWords.empty.title')}
        description={t('filteredWords.empty.description')}
      />
    );
  }
  return (
    <View style={styles.list}>
      <View style={styles.header}>
        <Text role="heading" variant="captionStrong" color="textMuted">
          {t('filteredWords.listTitle')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('filteredWords.usage', {
            termCount: filterTerms.length,
            maxTermCount: MAX_FILTER_TERM_COUNT,
          })}
        </Text>
      </View>
      <View style={styles.chips}>
        {filterTerms.map(filterTerm => (
          <FilterTermChip
            key={filterTerm.id}
            term={filterTerm.term}
            onRemove={() => removeTerm(filterTerm)}
            isRemoving={filterTerm.id === pendingTermId}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md, marginTop: spacing.sm, marginBottom: spacing.md},
  header: {flexDirection: 'row', justifyContent: 'space-between'},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
