import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {CodeField} from '@sotto/components/common/CodeField';
import {Hint} from '@sotto/components/common/Hint';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {useCodeForm} from '@sotto/lib/forms/useCodeForm';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {
  normalizePairingCode,
  PAIRING_CODE_LENGTH,
} from '@sotto/lib/pairing/code';
import {spacing} from '@sotto/lib/themes';

import {
  useRedeemPairingCode,
  type WebAuthentication,
} from '../../session/queries';

interface PairFormProps {
  onPaired: (authentication: WebAuthentication) => void;
}

export function PairForm({onPaired}: PairFormProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const redeemCode = useRedeemPairingCode(onPaired);
  const {code, errorMessage, changeText, submitForm} = useCodeForm({
    length: PAIRING_CODE_LENGTH,
    incompleteMessage: t('viewer.pair.incomplete'),
    normalizeCode: normalizePairingCode,
    mutation: redeemCode,
    isDisabled: !isOnline,
  });

  return (
    <View style={styles.form}>
      <CodeField
        label={t('viewer.pair.codeLabel')}
        length={PAIRING_CODE_LENGTH}
        value={code}
        onChangeText={changeText}
        onSubmitEditing={() => submitForm()}
        errorMessage={errorMessage}
        submitBehavior="submit"
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus
      />
      <Button
        label={t('viewer.pair.submit')}
        onPress={submitForm}
        isLoading={redeemCode.isPending}
        isDisabled={!isOnline}
      />
      {isOnline && <Hint icon="eye-outline" text={t('viewer.pair.hint')} />}
      <OfflineHint text={t('viewer.pair.offlineHint')} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.lg, marginTop: spacing.md},
});
