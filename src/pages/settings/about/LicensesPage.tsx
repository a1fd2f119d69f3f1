import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useTranslation} from 'react-i18next';

import {ErrorState} from '@sotto/components/common/ErrorState';
import {Screen} from '@sotto/components/common/Screen';
import {Skeleton} from '@sotto/components/common/Skeleton';
import {SkeletonBlock} from '@sotto/components/common/SkeletonBlock';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {useLicenseNoticesQuery} from '@sotto/lib/queries/licenses';
import {radii, spacing} from '@sotto/lib/themes';

import {LicenseList} from './LicenseList';

const SKELETON_ROW_COUNT = 7;

export function LicensesPage(): ReactNode {
  const {t} = useTranslation();
  const {data: notices, error, isPending, refetch} = useLicenseNoticesQuery();

  return (
    <Screen
      header={<StackHeader title={t('licenses.title')} />}
      isScrollable={notices === undefined}>
      {isPending && (
        <Skeleton style={styles.skeleton}>
          {Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
            <SkeletonBlock key={index} height={58} borderRadius={radii.card} />
          ))}
        </Skeleton>
      )}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {notices && <LicenseList notices={notices} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.sm},
});
