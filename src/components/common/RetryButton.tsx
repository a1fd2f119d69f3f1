import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from './Button';

interface RetryButtonProps {
  onPress: () => void;
  isDisabled?: boolean;
}

export function RetryButton(props: RetryButtonProps): ReactNode {
  const {t} = useTranslation();

  return <Button label={t('common.retry')} icon="refresh" {...props} />;
}
