import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Skeleton} from '@sotto/components/common/Skeleton';
import {SkeletonBlock} from '@sotto/components/common/SkeletonBlock';
import {createThemedStyles, radii, sizes, spacing} from '@sotto/lib/themes';

const CHIP_WIDTHS = [46, 62, 70, 68];

export function RouletteSkeleton(): ReactNode {
  const styles = useStyles();

  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.chips}>
        {CHIP_WIDTHS.map(width => (
          <SkeletonBlock key={width} width={width} height={36} />
        ))}
      </View>
      <View style={styles.card} />
      <SkeletonBlock height={sizes.button} />
      <SkeletonBlock height={sizes.button} />
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  chips: {flexDirection: 'row', gap: spacing.sm},
  card: {
    flex: 1,
    margin: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
}));
