import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Text} from '@sotto/components/common/Text';
import {TextButton} from '@sotto/components/common/TextButton';
import {HandleForm} from '@sotto/components/handles/HandleForm';
import {useSignOut} from '@sotto/lib/queries/auth';
import {useClaimHandle} from '@sotto/lib/queries/handles';
import {spacing} from '@sotto/lib/themes';

export function ClaimHandlePage(): ReactNode {
  const {t} = useTranslation();
  const claimHandle = useClaimHandle();
  const signOut = useSignOut();

  return (
    <HandleForm
      header={
        <TextButton
          label={t('handle.signOut')}
          color="textMuted"
          onPress={signOut.mutate}
          isDisabled={signOut.isPending}
          style={styles.signOut}
        />
      }
      onSubmit={claimHandle.mutate}
      isSubmitting={claimHandle.isPending}>
      <Text role="heading" variant="display">
        {t('handle.title')}
      </Text>
      <Text color="textMuted" style={styles.description}>
        {t('handle.description')}
      </Text>
    </HandleForm>
  );
}

const styles = StyleSheet.create({
  signOut: {alignSelf: 'flex-end', marginRight: spacing.md},
  description: {marginBottom: spacing.md},
});
