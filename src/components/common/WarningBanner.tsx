import type {ReactNode} from 'react';
import {View} from 'react-native';

import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface WarningBannerProps {
  icon: IconName;
  title: string;
  description: string;
  /** The action at the trailing edge. */
  children?: ReactNode;
}

export function WarningBanner({
  icon,
  title,
  description,
  children,
}: WarningBannerProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.banner}>
      <Icon name={icon} size={28} color="warning" />
      <View accessible style={styles.texts}>
        <Text variant="bodyStrong" color="warning">
          {title}
        </Text>
        <Text variant="caption" color="warning">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.warningContainer,
  },
  texts: {flex: 1, minWidth: 120},
}));
