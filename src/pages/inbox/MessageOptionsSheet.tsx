import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import type {IconName} from '@sotto/components/common/Icon';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {Text} from '@sotto/components/common/Text';
import {Sheet} from '@sotto/components/sheets/Sheet';
import type {Message} from '@sotto/lib/api/types';
import {useCopyText} from '@sotto/lib/sharing/useCopyText';
import {collapseWhitespace} from '@sotto/lib/text';

import {useMessageActions, type MessageAction} from './useMessageActions';
import {useOpenMessageSticker} from './useOpenMessageSticker';

interface MessageOptionsSheetProps {
  message: Message;
  isOpen: boolean;
  onClose: () => void;
  onSelect: () => void;
  onAction: (action: MessageAction) => void;
}

export function MessageOptionsSheet({
  message,
  isOpen,
  onClose,
  onSelect,
  onAction,
}: MessageOptionsSheetProps): ReactNode {
  const {t} = useTranslation();
  const actions = useMessageActions(message.id);
  const copyText = useCopyText(t('message.copied'));
  const openSticker = useOpenMessageSticker(message);
  const localOptions: {label: string; icon: IconName; onPress: () => void}[] = [
    {
      label: t('selection.select'),
      icon: 'checkbox-marked-circle-outline',
      onPress: onSelect,
    },
    {
      label: t('common.makeSticker'),
      icon: 'sticker-emoji',
      onPress: openSticker,
    },
    {
      label: t('message.copy'),
      icon: 'content-copy',
      onPress: () => copyText(message.text),
    },
  ];

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('message.actions')}
      isTitleHidden>
      <Text variant="heading" numberOfLines={2}>
        {collapseWhitespace(message.text)}
      </Text>
      <RowGroup>
        {localOptions.map(({label, icon, onPress}) => (
          <ActionRow
            key={label}
            label={label}
            icon={icon}
            trailingIcon={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {actions.map(({action, label, icon, isDisabled}) => (
          <ActionRow
            key={action}
            label={label}
            icon={icon}
            trailingIcon={null}
            isDestructive={action === 'delete'}
            isDisabled={isDisabled}
            onPress={() => {
              onClose();
              onAction(action);
            }}
          />
        ))}
      </RowGroup>
      <OfflineHint />
    </Sheet>
  );
}
