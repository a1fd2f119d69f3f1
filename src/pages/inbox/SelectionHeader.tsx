import {type ReactNode, useState} from 'react';

import {useTranslation} from 'react-i18next';

import {HeaderBar} from '@sotto/components/common/HeaderBar';
import {IconButton} from '@sotto/components/common/IconButton';
import {DeleteMessagesSheet} from '@sotto/components/sheets/DeleteMessagesSheet';

import type {MessageSelection} from './useMessageSelection';

interface SelectionHeaderProps {
  selection: MessageSelection;
}

export function SelectionHeader({selection}: SelectionHeaderProps): ReactNode {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <HeaderBar
      leadingButton={
        <IconButton
          label={t('selection.cancel')}
          icon="close"
          onPress={selection.clearSelection}
        />
      }
      title={t('selection.title', {count: selection.ids.length})}>
      <IconButton
        label={t('selection.delete')}
        icon="trash-can-outline"
        color="danger"
        hasBackground
        onPress={() => setIsConfirming(true)}
      />
      <DeleteMessagesSheet
        messageIds={selection.ids}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDeleted={selection.clearSelection}
      />
    </HeaderBar>
  );
}
