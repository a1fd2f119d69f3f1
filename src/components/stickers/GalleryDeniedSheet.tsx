import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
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
        label={t('studio.denied.dismiss')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}
