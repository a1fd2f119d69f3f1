import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ErrorText} from '@sotto/components/common/ErrorText';
import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {TextButton} from '@sotto/components/common/TextButton';
import {Touchable} from '@sotto/components/common/Touchable';
import {useWebsiteUrl} from '@sotto/lib/queries/serverInfo';
import {sizes, spacing} from '@sotto/lib/themes';
import {useOpenUrl} from '@sotto/lib/useOpenUrl';

export function RulesField(): ReactNode {
  const {t} = useTranslation();
  const websiteUrl = useWebsiteUrl();
  const openUrl = useOpenUrl();
  const {field, fieldState} = useController<{hasAcceptedRules: boolean}>({
    name: 'hasAcceptedRules',
    rules: {required: t('signUp.acceptRulesRequired')},
  });
  const isChecked = field.value;
  const uncheckedColor = fieldState.invalid ? 'danger' : 'textMuted';

  return (
    <View>
      <Touchable
        role="checkbox"
        label={t('signUp.acceptRules')}
        aria-checked={isChecked}
        onPress={() => field.onChange(!isChecked)}
        style={styles.checkbox}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'accentText' : uncheckedColor}
          size={26}
        />
        <Text style={styles.label}>{t('signUp.acceptRules')}</Text>
      </Touchable>
      <View style={styles.details}>
        <ErrorText message={fieldState.error?.message} />
        <View style={styles.links}>
          <TextButton
            label={t('signUp.rules')}
            onPress={() => openUrl(`${websiteUrl}/rules`)}
          />
          <TextButton
            label={t('signUp.privacy')}
            onPress={() => openUrl(`${websiteUrl}/privacy`)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: {flex: 1, fontSize: 15},
  details: {marginLeft: 34},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginLeft: -spacing.xs,
  },
});
