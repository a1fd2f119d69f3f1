import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {GradientView} from '@sotto/components/common/GradientView';
import {Logo} from '@sotto/components/common/Logo';
import {Text} from '@sotto/components/common/Text';
import {brandColors, radii, spacing} from '@sotto/lib/themes';

/** A sample notification, which shows that it holds no message text. */
export function NotificationPreview(): ReactNode {
  const {t} = useTranslation();

  return (
    <GradientView style={styles.card}>
      <Text variant="title" color="onAccent">
        {t('notifications.preview.title')}
      </Text>
      <Text color="onAccent">{t('notifications.preview.explanation')}</Text>
      <View style={styles.notification}>
        <Logo size={32} />
        <Text variant="label" color="onAccent" style={styles.notificationText}>
          {t('notifications.system.newMessage')}
        </Text>
      </View>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, padding: spacing.xl, borderRadius: radii.sheet},
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: brandColors.translucentSurface,
  },
  notificationText: {flex: 1},
});
