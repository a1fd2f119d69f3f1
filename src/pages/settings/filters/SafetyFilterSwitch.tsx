import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@sotto/components/common/rows/SwitchRow';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useAccount, useUpdateAccount} from '@sotto/lib/queries/account';

export function SafetyFilterSwitch(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {safetyFilterOn} = useAccount();
  const updateAccount = useUpdateAccount();

  return (
    <SwitchRow
      icon={safetyFilterOn ? 'shield-check' : 'shield-off-outline'}
      iconColor={safetyFilterOn ? 'accentText' : 'textMuted'}
      label={t('filteredWords.safetyFilter.label')}
      description={t('filteredWords.safetyFilter.description')}
      isOn={safetyFilterOn}
      onChange={isOn => updateAccount.mutate({safetyFilterOn: isOn})}
      isDisabled={!isOnline || updateAccount.isPending}
    />
  );
}
