import {type UseMutationResult} from '@tanstack/react-query';

import type {Schemas} from '@sotto/lib/api/types';
import type {Credentials, EmailCodePurpose} from '@sotto/lib/auth/credentials';
import {useSession} from '@sotto/lib/auth/SessionProvider';
import {useServices} from '@sotto/lib/services/context';

import {useExclusiveMutation} from './useExclusiveMutation';

type AuthenticationMutation<Variables> = UseMutationResult<
  Schemas['Authentication'],
  Error,
  Variables
>;

export function useRequestEmailCode(): UseMutationResult<void, Error, string> {
  const {api} = useServices();
  return useExclusiveMutation({
    mutationFn: email => api.post('/auth/code', {body: {email}}),
    meta: {isErrorToastDisabled: true},
  });
}

/** Completes the sign-up or password reset with the mailed code. */
export function useConfirmEmailCode(
  purpose: EmailCodePurpose,
  credentials: Credentials,
): AuthenticationMutation<string> {
  const {api} = useServices();
  const {startSession} = useSession();
  return useExclusiveMutation({
    mutationFn: code =>
      purpose === 'signUp'
        ? api.post('/auth/signup', {
            body: {...credentials, code, hasAcceptedRules: true},
          })
        : api.post('/auth/password-reset', {body: {...credentials, code}}),
    onSuccess: startSession,
    meta: {isErrorToastDisabled: true},
  });
}

export function useSignIn(): AuthenticationMutation<Credentials> {
  const {api} = useServices();
  const {startSession} = useSession();
  return useExclusiveMutation({
    mutationFn: credentials => api.post('/auth/signin', {body: credentials}),
    onSuccess: startSession,
    meta: {isErrorToastDisabled: true},
  });
}

/** Signs this phone out, also when the server can't be reached. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const {api} = useServices();
  const {endSession} = useSession();
  return useExclusiveMutation({
    mutationFn: () => api.post('/auth/signout'),
    onSettled: endSession,
    meta: {isErrorToastDisabled: true},
  });
}
