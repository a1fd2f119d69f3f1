import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@sotto/lib/themes';

import {Artwork} from './Artwork';
import type {IconName} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  description: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  description,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Artwork icon={icon} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {description}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 288,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  actions: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginHorizontal: spacing.lg,
  },
});
