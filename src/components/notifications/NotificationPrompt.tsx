import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Card} from '@sotto/components/common/Card';
import {CompactButton} from '@sotto/components/common/CompactButton';
import {Text} from '@sotto/components/common/Text';
import {
  useNotificationStatus,
  useSetNotificationsOn,
} from '@sotto/lib/queries/notifications';
import {usePhoneServices} from '@sotto/lib/services/context';
import {useStoredState} from '@sotto/lib/storage/useStoredState';
import {spacing, useTheme} from '@sotto/lib/themes';

import {InstantNotificationsSwitch} from './InstantNotificationsSwitch';

interface NotificationPromptProps {
  style?: StyleProp<ViewStyle>;
}

/** Explains notifications before the system asks for the permission. */
export function NotificationPrompt({
  style,
}: NotificationPromptProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {accountStore, foregroundService} = usePhoneServices();
  const status = useNotificationStatus();
  const setNotificationsOn = useSetNotificationsOn();
  const [isDismissed, setIsDismissed] = useStoredState(
    accountStore,
    'isNotificationPromptDismissed',
    false,
  );

  if (status !== 'undetermined' || isDismissed) {
    return null;
  }

  return (
    <Card style={[styles.card, style]}>
      <Text role="heading" variant="heading">
        {t('notifications.prompt.title')}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('notifications.prompt.explanation')}
      </Text>
      {foregroundService && <InstantNotificationsSwitch />}
      <View style={styles.actions}>
        <CompactButton
          label={t('notifications.prompt.accept')}
          icon="bell"
          color="onAccent"
          backgroundColor={colors.accent}
          isLoading={setNotificationsOn.isPending}
          onPress={() => setNotificationsOn.mutate(true)}
        />
        <CompactButton
          label={t('notifications.prompt.dismiss')}
          onPress={() => setIsDismissed(true)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingBottom: spacing.md},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
