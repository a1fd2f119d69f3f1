import {type ReactNode, useState} from 'react';

import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldButton} from '@sotto/components/common/FieldButton';
import {FormTextField} from '@sotto/components/common/FormTextField';
import {
  type Credentials,
  hasValidPasswordLength,
  PASSWORD_LIMITS,
} from '@sotto/lib/auth/credentials';

interface PasswordFieldProps {
  label: string;
  isNewPassword?: boolean;
  onSubmit?: () => void;
}

export function PasswordField({
  label,
  isNewPassword = false,
  onSubmit,
}: PasswordFieldProps): ReactNode {
  const {t} = useTranslation();
  const {control} = useFormContext<Credentials>();
  const [isVisible, setIsVisible] = useState(false);

  function validateLength(password: string): true | string {
    return (
      hasValidPasswordLength(password) ||
      t('credentials.passwordLength', PASSWORD_LIMITS)
    );
  }

  return (
    <FormTextField
      control={control}
      name="password"
      rules={{
        required: t('credentials.passwordRequired'),
        validate: isNewPassword ? validateLength : undefined,
      }}
      label={label}
      hint={
        isNewPassword
          ? t('credentials.passwordHint', PASSWORD_LIMITS)
          : undefined
      }
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={onSubmit ? 'go' : 'done'}
      onSubmitEditing={() => onSubmit?.()}
      suffix={
        <FieldButton
          label={t(
            isVisible ? 'credentials.hidePassword' : 'credentials.showPassword',
          )}
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
