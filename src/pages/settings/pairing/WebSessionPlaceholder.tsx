import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {RowLayout} from '@sotto/components/common/rows/RowLayout';
import {Skeleton} from '@sotto/components/common/Skeleton';
import {SkeletonBlock} from '@sotto/components/common/SkeletonBlock';
import {TextButton} from '@sotto/components/common/TextButton';
import {getErrorMessage} from '@sotto/lib/api/ApiError';
import {spacing} from '@sotto/lib/themes';

interface WebSessionPlaceholderProps {
  query: UseQueryResult;
}

/** The only row of a list that is loading, failed to load or is empty. */
export function WebSessionPlaceholder({
  query,
}: WebSessionPlaceholderProps): ReactNode {
  const {t} = useTranslation();

  if (query.isPending) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock width="40%" height={10} />
      </Skeleton>
    );
  }
  if (query.isLoadingError) {
    return (
      <RowLayout
        label={t('errors.loadFailed')}
        description={getErrorMessage(query.error)}>
        <TextButton label={t('common.retry')} onPress={query.refetch} />
      </RowLayout>
    );
  }
  return (
    <RowLayout
      icon="laptop-off"
      label={t('pairing.sessions.empty')}
      description={t('pairing.sessions.emptyDescription')}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.sm, paddingVertical: spacing.xl},
});
