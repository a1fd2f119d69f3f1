import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import type {IconName} from '@sotto/components/common/Icon';
import {RowLayout} from '@sotto/components/common/rows/RowLayout';
import {getErrorMessage} from '@sotto/lib/api/ApiError';
import {radii, spacing, type ThemeColors, useTheme} from '@sotto/lib/themes';

const STATUS_ICONS = {
  pending: {icon: 'timer-sand', color: 'warning'},
  canceled: {icon: 'close-circle-outline', color: 'textMuted'},
  refused: {icon: 'credit-card-off-outline', color: 'danger'},
  notFound: {icon: 'magnify-close', color: 'textMuted'},
  storeUnavailable: {icon: 'store-alert-outline', color: 'danger'},
  /** The store has the purchase, and our server did not respond. */
  unverified: {icon: 'cloud-clock-outline', color: 'warning'},
  /** The store has the purchase, and our server refused its token. */
  rejected: {icon: 'alert-circle-outline', color: 'danger'},
} satisfies Record<string, {icon: IconName; color: keyof ThemeColors}>;

export type PurchaseStatus = keyof typeof STATUS_ICONS;

interface PurchaseNoticeProps {
  status: PurchaseStatus;
  /** Holds the server's reason when `status` is 'rejected'. */
  error: Error | null;
}

export function PurchaseNotice({
  status,
  error,
}: PurchaseNoticeProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {icon, color} = STATUS_ICONS[status];

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, {borderColor: colors[color]}]}>
      <RowLayout
        icon={icon}
        iconColor={color}
        label={t(`removeAds.status.${status}.label`)}
        description={
          status === 'rejected'
            ? getErrorMessage(error)
            : t(`removeAds.status.${status}.description`)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
