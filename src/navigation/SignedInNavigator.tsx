import type {ReactNode} from 'react';

import {useAccountSync} from '@sotto/lib/auth/useAccountSync';
import {useAccountQuery} from '@sotto/lib/queries/account';
import {AccountLoadingPage} from '@sotto/pages/auth/AccountLoadingPage';
import {ClaimHandlePage} from '@sotto/pages/auth/ClaimHandlePage';

import {OwnerNavigator} from './OwnerNavigator';

export function SignedInNavigator(): ReactNode {
  const {data: account, error, refetch} = useAccountQuery();
  useAccountSync();

  if (account === undefined) {
    return <AccountLoadingPage error={error} onRetry={refetch} />;
  }
  return account.handle === null ? <ClaimHandlePage /> : <OwnerNavigator />;
}
