import {type ReactNode, useState} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Icon} from '@sotto/components/common/Icon';
import {IconButton} from '@sotto/components/common/IconButton';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {ConfirmationSheet} from '@sotto/components/sheets/ConfirmationSheet';
import {
  useNotificationStatus,
  useSetNotificationsOn,
} from '@sotto/lib/queries/notifications';
import {usePhoneServices} from '@sotto/lib/services/context';
import {useStoredState} from '@sotto/lib/storage/useStoredState';
import {createThemedStyles, radii, sizes, spacing} from '@sotto/lib/themes';

import {InstantNotificationsSwitch} from './InstantNotificationsSwitch';

interface NotificationPromptProps {
  style?: StyleProp<ViewStyle>;
}

/** Explains notifications before the system asks for the permission. */
export function NotificationPrompt({
  style,
}: NotificationPromptProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {accountStore, foregroundService} = usePhoneServices();
  const status = useNotificationStatus();
  const setNotificationsOn = useSetNotificationsOn();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDismissed, setIsDismissed] = useStoredState(
    accountStore,
    'isNotificationPromptDismissed',
    false,
  );

  function handleConfirm(): void {
    setIsSheetOpen(false);
    setNotificationsOn.mutate(true);
  }

  return (
    <>
      {status === 'undetermined' && !isDismissed && (
        <View style={[styles.card, style]}>
          <Touchable
            label={t('notifications.prompt.open')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.openButton}>
            <Icon name="bell-ring-outline" color="accentText" />
            <Text variant="bodyStrong" color="accentText" style={styles.label}>
              {t('notifications.prompt.open')}
            </Text>
          </Touchable>
          <IconButton
            label={t('notifications.prompt.dismiss')}
            icon="close"
            color="accentText"
            onPress={() => setIsDismissed(true)}
          />
        </View>
      )}
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('notifications.prompt.title')}
        description={t('notifications.prompt.explanation')}
        confirmLabel={t('notifications.prompt.accept')}
        onConfirm={handleConfirm}
        variant="primary"
        isAvailableOffline>
        {foregroundService && (
          <RowGroup>
            <InstantNotificationsSwitch />
          </RowGroup>
        )}
      </ConfirmationSheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
  },
  openButton: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: {flex: 1},
}));
