import type {ReactNode} from 'react';

import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {useTranslation} from 'react-i18next';

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const {t} = useTranslation();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessibilityLabel={t('sheet.dismiss')}
      accessibilityHint={t('sheet.dismissHint')}
    />
  );
}
