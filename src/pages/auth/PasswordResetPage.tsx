import type {ReactNode} from 'react';

import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {StackPageProps} from '@sotto/navigation/routes';

import {AuthScreen} from './AuthScreen';
import {EmailField} from './EmailField';
import {PasswordField} from './PasswordField';
import {useEmailCodeStep} from './useEmailCodeStep';

export function PasswordResetPage({
  route,
}: StackPageProps<'PasswordReset'>): ReactNode {
  const {t} = useTranslation();
  const {requestCode, isPending, error} = useEmailCodeStep('passwordReset');
  const form = useForm({
    defaultValues: {email: route.params.email, password: ''},
  });
  const submitForm = form.handleSubmit(requestCode);

  return (
    <AuthScreen
      title={t('passwordReset.title')}
      description={t('passwordReset.description')}
      submitLabel={t('passwordReset.submit')}
      onSubmit={submitForm}
      isSubmitting={isPending}
      error={error}>
      <FormProvider {...form}>
        <EmailField />
        <PasswordField
          label={t('passwordReset.newPassword')}
          isNewPassword
          onSubmit={submitForm}
        />
      </FormProvider>
    </AuthScreen>
  );
}
