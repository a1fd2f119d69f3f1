import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {CompactButton} from '@sotto/components/common/CompactButton';
import {SwitchRow} from '@sotto/components/common/rows/SwitchRow';
import {Text} from '@sotto/components/common/Text';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {
  useNotificationStatus,
  useSetNotificationsOn,
} from '@sotto/lib/queries/notifications';
import {usePhoneServices} from '@sotto/lib/services/context';
import {createThemedStyles, radii, spacing, useTheme} from '@sotto/lib/themes';

export function NotificationsSwitch(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {notifier} = usePhoneServices();
  const isOnline = useIsOnline();
  const status = useNotificationStatus();
  const setNotificationsOn = useSetNotificationsOn();

  return (
    <View>
      <SwitchRow
        icon="bell-outline"
        label={t('notifications.title')}
        isOn={status === 'on'}
        onChange={isOn => setNotificationsOn.mutate(isOn)}
        isDisabled={
          !isOnline || status === 'denied' || setNotificationsOn.isPending
        }
      />
      {status === 'denied' && (
        <View style={styles.deniedHint}>
          <Text variant="caption" color="warning">
            {t('notifications.denied.hint')}
          </Text>
          <CompactButton
            label={t('notifications.denied.openSettings')}
            icon="open-in-new"
            backgroundColor={colors.surface}
            onPress={() => notifier.openSystemSettings()}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  deniedHint: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginBottom: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.warningContainer,
  },
}));
