import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Icon, type IconName} from '@sotto/components/common/Icon';
import {RadioRow} from '@sotto/components/common/rows/RadioRow';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {Sheet} from '@sotto/components/sheets/Sheet';
import type {
  ContentKind,
  ContentOption,
} from '@sotto/lib/stickers/stickerContent';
import {createThemedStyles, radii, sizes, spacing} from '@sotto/lib/themes';

const KIND_ICONS: Record<ContentKind, IconName> = {
  messageWithReply: 'forum-outline',
  message: 'message-outline',
  prompt: 'dice-5-outline',
  link: 'link-variant',
  custom: 'pencil-outline',
};

interface ContentMenuProps {
  options: ContentOption[];
  selectedKind: ContentKind;
  onSelect: (kind: ContentKind) => void;
}

export function ContentMenu({
  options,
  selectedKind,
  onSelect,
}: ContentMenuProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = t(`studio.content.kinds.${selectedKind}`);

  function handleSelect(kind: ContentKind): void {
    setIsOpen(false);
    onSelect(kind);
  }

  return (
    <>
      <Touchable
        label={t('studio.content.menu', {kind: selectedLabel})}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.target}>
        <View style={styles.button}>
          <Text variant="label">{selectedLabel}</Text>
          <Icon name="chevron-down" size={20} />
        </View>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('studio.content.title')}
        description={t('studio.content.description')}>
        <RowGroup role="radiogroup">
          {options.map(({kind}) => (
            <RadioRow
              key={kind}
              label={t(`studio.content.kinds.${kind}`)}
              icon={KIND_ICONS[kind]}
              isSelected={kind === selectedKind}
              onSelect={() => handleSelect(kind)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingStart: 14,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
