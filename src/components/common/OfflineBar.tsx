import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {createThemedStyles, spacing} from '@sotto/lib/themes';

import {Icon} from './Icon';
import {Text} from './Text';

interface OfflineBarProps {
  detail?: string;
}

export function OfflineBar({detail}: OfflineBarProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View accessible role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-off-outline" size={16} color="onOfflineBar" />
      <Text variant="captionStrong" color="onOfflineBar">
        {t('offline.title')}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="onOfflineBar">
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    padding: spacing.sm,
    backgroundColor: colors.offlineBar,
  },
}));
