import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconButton} from './IconButton';
import {Text} from './Text';
import {sizes, spacing} from '@sotto/lib/themes';

interface StackHeaderProps {
  title?: string;
  /** Content after the title. */
  children?: ReactNode;
}

export function StackHeader({title, children}: StackHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        label={t('common.back')}
        icon="arrow-left"
        onPress={navigation.goBack}
      />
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
