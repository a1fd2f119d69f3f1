import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {CodeField} from '@sotto/components/common/CodeField';
import {Hint} from '@sotto/components/common/Hint';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {getErrorMessage, hasStatus} from '@sotto/lib/api/ApiError';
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
  const {code, errorMessage, changeCode, submitForm} = useCodeForm({
    length: PAIRING_CODE_LENGTH,
    incompleteMessage: t('viewer.pair.incomplete'),
    onSubmit(completeCode) {
      if (isOnline) {
        redeemCode.mutate(completeCode);
      }
    },
  });
  const requestErrorMessage = redeemCode.error
    ? getErrorMessage(redeemCode.error)
    : undefined;

  function handleChangeText(text: string): void {
    // The field is full after a refusal, so typing or pasting then starts a new code.
    const isRefused =
      hasStatus(redeemCode.error, 422) && redeemCode.variables === code;
    changeCode(normalizePairingCode(isRefused ? text.replace(code, '') : text));
  }

  return (
    <View style={styles.form}>
      <CodeField
        label={t('viewer.pair.codeLabel')}
        length={PAIRING_CODE_LENGTH}
        value={code}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitForm()}
        errorMessage={errorMessage ?? requestErrorMessage}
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
