import type {ReactNode} from 'react';
import {Linking} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {TextButton} from '@sotto/components/common/TextButton';
import {Sheet} from '@sotto/components/sheets/Sheet';

interface GalleryDeniedSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onShare: () => void;
}

export function GalleryDeniedSheet({
  isOpen,
  onClose,
  onShare,
}: GalleryDeniedSheetProps): ReactNode {
  const {t} = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('studio.denied.title')}
      description={t('studio.denied.description')}>
      <Button
        label={t('studio.denied.share')}
        icon="share-variant"
        onPress={onShare}
      />
      <Button
        label={t('studio.denied.openSettings')}
        variant="secondary"
        onPress={() => Linking.openSettings()}
      />
      <TextButton
        label={t('studio.denied.dismiss')}
        color="textMuted"
        onPress={onClose}
      />
    </Sheet>
  );
}
