import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {countCharacters} from '@sotto/lib/text';

import {Text} from './Text';

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

export function CharacterCounter({
  text,
  maxLength,
}: CharacterCounterProps): ReactNode {
  const {t} = useTranslation();
  const length = countCharacters(text);

  return (
    <Text
      variant="caption"
      color={length > maxLength ? 'danger' : 'textMuted'}
      maxFontSizeMultiplier={1.3}>
      {t('common.characterCount', {length, maxLength})}
    </Text>
  );
}
