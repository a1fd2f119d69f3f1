import {useNavigation} from '@react-navigation/native';

import type {Credentials, EmailCodePurpose} from '@sotto/lib/auth/credentials';
import {useRequestEmailCode} from '@sotto/lib/queries/auth';

interface EmailCodeStep {
  /** Mails a code, then opens the screen that takes it. */
  requestCode: (credentials: Credentials) => void;
  isPending: boolean;
  error: Error | null;
}

export function useEmailCodeStep(purpose: EmailCodePurpose): EmailCodeStep {
  const navigation = useNavigation();
  const {mutate, isPending, error} = useRequestEmailCode();

  function requestCode({email, password}: Credentials): void {
    // After a fast response, a second tap lands on this page while it slides away.
    if (!navigation.isFocused()) {
      return;
    }
    const credentials = {email: email.trim(), password};
    mutate(credentials.email, {
      onSuccess: () => navigation.navigate('EmailCode', {purpose, credentials}),
    });
  }

  return {requestCode, isPending, error};
}
