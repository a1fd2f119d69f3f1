import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Skeleton} from '@sotto/components/common/Skeleton';
import {SkeletonBlock} from '@sotto/components/common/SkeletonBlock';
import {radii, sizes, spacing} from '@sotto/lib/themes';

import {PageColumn} from './PageColumn';

export function PageSkeleton(): ReactNode {
  return (
    <PageColumn>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={140} height={32} />
        <SkeletonBlock height={260} borderRadius={radii.sheet} />
        <SkeletonBlock height={sizes.button} />
      </Skeleton>
    </PageColumn>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.lg, padding: spacing.lg},
});
