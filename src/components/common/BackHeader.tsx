import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {IconButton} from './IconButton';
import {Text} from './Text';
import {sizes, spacing} from '@sotto/lib/themes';

export interface BackHeaderProps {
  title?: string;
  onBack: () => void;
  /** Content after the title. */
  children?: ReactNode;
}

export function BackHeader({
  title,
  onBack,
  children,
}: BackHeaderProps): ReactNode {
  const {t} = useTranslation();

  return (
    <View style={styles.header}>
      <IconButton label={t('common.back')} icon="arrow-left" onPress={onBack} />
      {title !== undefined && (
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 6,
    paddingRight: spacing.lg,
  },
  title: {flex: 1},
});
