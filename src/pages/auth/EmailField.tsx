import type {ReactNode} from 'react';

import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '@sotto/components/common/FormTextField';
import {type Credentials, isEmailAddress} from '@sotto/lib/auth/credentials';

export function EmailField(): ReactNode {
  const {t} = useTranslation();
  const {control, setFocus} = useFormContext<Credentials>();

  return (
    <FormTextField
      control={control}
      name="email"
      rules={{
        required: t('credentials.emailRequired'),
        validate: email =>
          isEmailAddress(email) || t('credentials.emailInvalid'),
      }}
      label={t('credentials.email')}
      placeholder={t('credentials.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => setFocus('password')}
    />
  );
}
