import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '@sotto/components/common/Card';
import {Skeleton} from '@sotto/components/common/Skeleton';
import {SkeletonBlock} from '@sotto/components/common/SkeletonBlock';
import {radii, spacing} from '@sotto/lib/themes';

import {AVATAR_SIZE} from './MessageAvatar';

interface MessageListSkeletonProps {
  rowCount: number;
}

export function MessageListSkeleton({
  rowCount,
}: MessageListSkeletonProps): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock
            width={AVATAR_SIZE}
            height={AVATAR_SIZE}
            borderRadius={radii.field}
          />
          <View style={styles.lines}>
            <SkeletonBlock height={14} />
            <SkeletonBlock width="30%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
  },
  lines: {flex: 1, gap: spacing.sm},
});
