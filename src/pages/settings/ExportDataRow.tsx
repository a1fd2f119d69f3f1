import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useExportAccount} from '@sotto/lib/queries/accountData';
import {useToast} from '@sotto/lib/toasts/context';

export function ExportDataRow(): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const exportAccount = useExportAccount();

  return (
    <ActionRow
      icon="tray-arrow-down"
      label={t('settings.export.label')}
      description={isOnline ? undefined : t('settings.export.offlineHint')}
      onPress={() =>
        exportAccount.mutate(undefined, {
          onError: () => showToast(t('settings.export.failed'), 'error'),
        })
      }
      isDisabled={!isOnline}
      isLoading={exportAccount.isPending}
    />
  );
}
