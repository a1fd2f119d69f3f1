import type {ReactNode} from 'react';

import {OwnerNavigator} from './OwnerNavigator';
import {useAccountSync} from '@sotto/lib/auth/useAccountSync';
import {useAccountQuery} from '@sotto/lib/queries/account';
import {AccountLoadingPage} from '@sotto/pages/auth/AccountLoadingPage';
import {ClaimHandlePage} from '@sotto/pages/auth/ClaimHandlePage';

export function SignedInNavigator(): ReactNode {
  const {data: account, error, refetch} = useAccountQuery();
  useAccountSync();

  if (account === undefined) {
    return <AccountLoadingPage error={error} onRetry={refetch} />;
  }
  return account.handle === null ? <ClaimHandlePage /> : <OwnerNavigator />;
}
