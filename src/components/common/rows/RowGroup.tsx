import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@sotto/components/common/Text';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

interface RowGroupProps {
  title?: string;
  role?: 'radiogroup';
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function RowGroup({title, role, children}: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="captionStrong" color="textMuted">
          {title}
        </Text>
      )}
      <View role={role} style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {gap: spacing.sm},
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
}));
