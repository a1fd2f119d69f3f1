import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {Icon, type IconName} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {spacing, type ThemeColors} from '@sotto/lib/themes';

interface NewCodeNoticeProps {
  icon: IconName;
  iconColor?: keyof ThemeColors;
  title: string;
  description: string;
  onRequestCode: () => void;
}

export function NewCodeNotice({
  icon,
  iconColor = 'textMuted',
  title,
  description,
  onRequestCode,
}: NewCodeNoticeProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      <View accessible aria-live="polite" style={styles.notice}>
        <Icon name={icon} size={40} color={iconColor} />
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {description}
        </Text>
      </View>
      <Button
        label={t('pairing.newCode')}
        icon="refresh"
        onPress={onRequestCode}
        isDisabled={!isOnline}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {alignItems: 'center', gap: spacing.sm},
});
