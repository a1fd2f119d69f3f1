import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Text} from './Text';

interface CharacterCounterProps {
  length: number;
  maxLength: number;
}

export function CharacterCounter({
  length,
  maxLength,
}: CharacterCounterProps): ReactNode {
  const {t} = useTranslation();

  return (
    <Text
      variant="caption"
      color={length > maxLength ? 'danger' : 'textMuted'}
      maxFontSizeMultiplier={1.3}>
      {t('common.characterCount', {length, maxLength})}
    </Text>
  );
}
