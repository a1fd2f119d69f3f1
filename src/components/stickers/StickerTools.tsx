import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {ToolButton} from './ToolButton';

interface StickerToolsProps {
  isLinkShown: boolean;
  onChangeLinkShown: (isLinkShown: boolean) => void;
  onType: () => void;
}

export function StickerTools({
  isLinkShown,
  onChangeLinkShown,
  onType,
}: StickerToolsProps): ReactNode {
  const {t} = useTranslation();

  return (
    <>
      <ToolButton
        label={t('studio.tools.linkLabel')}
        caption={t('studio.tools.link')}
        icon={isLinkShown ? 'link-variant' : 'link-variant-off'}
        isOn={isLinkShown}
        onPress={() => onChangeLinkShown(!isLinkShown)}
      />
      <ToolButton
        label={t('studio.tools.typeLabel')}
        caption={t('studio.tools.type')}
        icon="pencil-outline"
        onPress={onType}
      />
    </>
  );
}
