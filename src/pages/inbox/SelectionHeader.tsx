import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import type {MessageSelection} from './useMessageSelection';
import {IconButton} from '@sotto/components/common/IconButton';
import {Text} from '@sotto/components/common/Text';
import {DeleteMessagesSheet} from '@sotto/components/sheets/DeleteMessagesSheet';
import {sizes, spacing} from '@sotto/lib/themes';

interface SelectionHeaderProps {
  selection: MessageSelection;
}

export function SelectionHeader({selection}: SelectionHeaderProps): ReactNode {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.header}>
      <IconButton
        label={t('selection.cancel')}
        icon="close"
        onPress={selection.clearSelection}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        style={styles.title}>
        {t('selection.title', {count: selection.ids.length})}
      </Text>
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  title: {flex: 1},
});
