import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {HeaderBar} from './HeaderBar';
import {IconButton} from './IconButton';

export interface BackHeaderProps {
  title?: string;
  onBack: () => void;
  children?: ReactNode;
}

export function BackHeader({onBack, ...props}: BackHeaderProps): ReactNode {
  const {t} = useTranslation();

  return (
    <HeaderBar
      leadingButton={
        <IconButton
          label={t('common.back')}
          icon="arrow-left"
          onPress={onBack}
        />
      }
      {...props}
    />
  );
}
