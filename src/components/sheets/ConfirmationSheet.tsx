import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';

import {Sheet} from './Sheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Names what the action removes or changes. */
  description: string;
  confirmLabel: string;
  onConfirm: () => void;
  variant?: 'danger' | 'primary';
  isLoading?: boolean;
  isAvailableOffline?: boolean;
  children?: ReactNode;
}

export function ConfirmationSheet({
  confirmLabel,
  onConfirm,
  variant = 'danger',
  isLoading,
  isAvailableOffline = false,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isDisabled = !isOnline && !isAvailableOffline;

  return (
    <Sheet {...sheetProps}>
      {children}
      {isDisabled && <OfflineHint />}
      <Button
        label={confirmLabel}
        variant={variant}
        onPress={onConfirm}
        isLoading={isLoading}
        isDisabled={isDisabled}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
