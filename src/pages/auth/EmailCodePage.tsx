import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {CodeField} from '@sotto/components/common/CodeField';
import {TextButton} from '@sotto/components/common/TextButton';
import {hasStatus} from '@sotto/lib/api/ApiError';
import {
  EMAIL_CODE_LENGTH,
  normalizeEmailCode,
} from '@sotto/lib/auth/credentials';
import {useCodeForm} from '@sotto/lib/forms/useCodeForm';
import {
  useConfirmEmailCode,
  useRequestEmailCode,
} from '@sotto/lib/queries/auth';
import {useToast} from '@sotto/lib/toasts/context';
import type {StackPageProps} from '@sotto/navigation/routes';

import {AuthScreen} from './AuthScreen';

export function EmailCodePage({
  navigation,
  route,
}: StackPageProps<'EmailCode'>): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const {purpose, credentials} = route.params;
  const {email} = credentials;
  const confirmCode = useConfirmEmailCode(purpose, credentials);
  const requestCode = useRequestEmailCode();
  const {code, errorMessage, changeText, submitForm, resetForm} = useCodeForm({
    length: EMAIL_CODE_LENGTH,
    incompleteMessage: t('emailCode.incomplete'),
    normalizeCode: normalizeEmailCode,
    mutation: confirmCode,
  });

  function resendCode(): void {
    resetForm();
    requestCode.mutate(email, {
      onSuccess: () => showToast(t('emailCode.resent')),
    });
  }

  function resetNavigationTo(name: 'SignIn' | 'SignUp'): void {
    navigation.reset({
      index: 1,
      routes: [{name: 'Welcome'}, {name, params: {email}}],
    });
  }

  return (
    <AuthScreen
      title={t('emailCode.title')}
      description={t('emailCode.description', {email})}
      submitLabel={t('emailCode.submit')}
      onSubmit={submitForm}
      isSubmitting={confirmCode.isPending}
      error={requestCode.error}>
      <CodeField
        label={t('emailCode.label')}
        length={EMAIL_CODE_LENGTH}
        value={code}
        onChangeText={changeText}
        errorMessage={errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {hasStatus(confirmCode.error, 409) && (
        <TextButton
          label={t('emailCode.signInInstead')}
          onPress={() => resetNavigationTo('SignIn')}
        />
      )}
      {hasStatus(confirmCode.error, 404) && (
        <TextButton
          label={t('emailCode.signUpInstead')}
          onPress={() => resetNavigationTo('SignUp')}
        />
      )}
      <TextButton
        label={t('emailCode.resend')}
        onPress={resendCode}
        isDisabled={requestCode.isPending || confirmCode.isPending}
      />
    </AuthScreen>
  );
}
