import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '@sotto/components/common/Card';
import {Skeleton} from '@sotto/components/common/Skeleton';
import {SkeletonBlock} from '@sotto/components/common/SkeletonBlock';
import {spacing} from '@sotto/lib/themes';

import {MESSAGE_CARD_STYLE} from './MessageCard';

export function MessageCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card style={MESSAGE_CARD_STYLE}>
        <SkeletonBlock width="35%" height={14} />
        <View style={styles.lines}>
          <SkeletonBlock height={24} />
          <SkeletonBlock width="70%" height={24} />
        </View>
        <SkeletonBlock width="30%" height={12} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lines: {gap: spacing.md},
});
