import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

export function RepliedBadge(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.badge}>
      <Icon name="check" size={13} color="accentText" />
      <Text variant="captionStrong" color="accentText" style={styles.text}>
        {t('message.replied')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.accentContainer,
  },
  text: {fontSize: 12},
}));
