import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useTranslation} from 'react-i18next';

import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {Text} from '@sotto/components/common/Text';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useExportAccount} from '@sotto/lib/queries/accountData';
import {spacing} from '@sotto/lib/themes';
import {useToast} from '@sotto/lib/toasts/context';

export function ExportDataRow(): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const exportAccount = useExportAccount();

  return (
    <>
      <ActionRow
        icon="tray-arrow-down"
        label={t('settings.export.label')}
        onPress={() =>
          exportAccount.mutate(undefined, {
            onError: () => showToast(t('settings.export.failed'), 'error'),
          })
        }
        isDisabled={!isOnline}
        isLoading={exportAccount.isPending}
      />
      {!isOnline && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {t('settings.export.offlineHint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Outside the row, which is dimmed while it is disabled.
  hint: {marginTop: -spacing.md, marginBottom: spacing.md, marginLeft: 36},
});
