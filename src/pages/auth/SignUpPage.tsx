import type {ReactNode} from 'react';

import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {StackPageProps} from '@sotto/navigation/routes';

import {AuthScreen} from './AuthScreen';
import {EmailField} from './EmailField';
import {PasswordField} from './PasswordField';
import {RulesField} from './RulesField';
import {useEmailCodeStep} from './useEmailCodeStep';

export function SignUpPage({route}: StackPageProps<'SignUp'>): ReactNode {
  const {t} = useTranslation();
  const {requestCode, isPending, error} = useEmailCodeStep('signUp');
  const form = useForm({
    defaultValues: {
      email: route.params?.email ?? '',
      password: '',
      hasAcceptedRules: false,
    },
  });

  return (
    <AuthScreen
      title={t('signUp.title')}
      description={t('signUp.description')}
      submitLabel={t('signUp.submit')}
      onSubmit={form.handleSubmit(requestCode)}
      isSubmitting={isPending}
      error={error}>
      <FormProvider {...form}>
        <EmailField />
        <PasswordField label={t('credentials.password')} isNewPassword />
        <RulesField />
      </FormProvider>
    </AuthScreen>
  );
}
