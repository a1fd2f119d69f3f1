import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

export function Card({style, ...props}: ViewProps): ReactNode {
  const styles = useStyles();

  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
