import type {ReactNode} from 'react';

import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextButton} from '@sotto/components/common/TextButton';
import {useSignIn} from '@sotto/lib/queries/auth';
import type {StackPageProps} from '@sotto/navigation/routes';

import {AuthScreen} from './AuthScreen';
import {EmailField} from './EmailField';
import {PasswordField} from './PasswordField';

export function SignInPage({
  navigation,
  route,
}: StackPageProps<'SignIn'>): ReactNode {
  const {t} = useTranslation();
  const signIn = useSignIn();
  const form = useForm({
    defaultValues: {email: route.params?.email ?? '', password: ''},
  });
  const submitForm = form.handleSubmit(credentials =>
    signIn.mutate(credentials),
  );

  return (
    <AuthScreen
      title={t('signIn.title')}
      description={t('signIn.description')}
      submitLabel={t('signIn.submit')}
      onSubmit={submitForm}
      isSubmitting={signIn.isPending}
      error={signIn.error}>
      <FormProvider {...form}>
        <EmailField />
        <PasswordField
          label={t('credentials.password')}
          onSubmit={submitForm}
        />
      </FormProvider>
      <TextButton
        label={t('signIn.forgotPassword')}
        onPress={() =>
          navigation.navigate('PasswordReset', {email: form.getValues('email')})
        }
      />
    </AuthScreen>
  );
}
