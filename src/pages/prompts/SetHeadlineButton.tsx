import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {CompactButton} from '@sotto/components/common/CompactButton';
import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useAccount, useUpdateAccount} from '@sotto/lib/queries/account';
import {brandColors, spacing} from '@sotto/lib/themes';
import {useToast} from '@sotto/lib/toasts/context';

interface SetHeadlineButtonProps {
  text: string;
}

/** Makes `text` the headline of the owner's send page. */
export function SetHeadlineButton({text}: SetHeadlineButtonProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isCurrentHeadline = useAccount().sendPageHeadline === text;
  const {mutate: updateAccount, isPending} = useUpdateAccount();

  function saveHeadline(): void {
    updateAccount(
      {sendPageHeadline: text},
      {onSuccess: () => showToast(t('prompts.headline.saved'))},
    );
  }

  if (isCurrentHeadline) {
    return (
      <View style={styles.status}>
        <Icon name="check-circle" size={18} color="onAccent" />
        <Text variant="label" color="onAccent">
          {t('prompts.headline.current')}
        </Text>
      </View>
    );
  }
  return (
    <CompactButton
      label={t('prompts.headline.set')}
      icon="pin-outline"
      color="onAccent"
      backgroundColor={brandColors.translucentSurface}
      isDisabled={!isOnline}
      isLoading={isPending}
      onPress={saveHeadline}
    />
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
