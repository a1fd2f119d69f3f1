import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {Sheet} from '@sotto/components/sheets/Sheet';

interface CloseVideoSheetProps {
  isOpen: boolean;
  onResume: () => void;
  onConfirm: () => void;
}

export function CloseVideoSheet({
  isOpen,
  onResume,
  onConfirm,
}: CloseVideoSheetProps): ReactNode {
  const {t} = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onResume}
      title={t('rewardVideo.closeEarly.title')}
      description={t('rewardVideo.closeEarly.description')}>
      <Button
        label={t('rewardVideo.closeEarly.resume')}
        icon="play"
        onPress={onResume}
      />
      <Button
        label={t('rewardVideo.closeEarly.confirm')}
        variant="secondary"
        onPress={onConfirm}
      />
    </Sheet>
  );
}
