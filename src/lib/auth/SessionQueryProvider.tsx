import {type ReactNode, useState} from 'react';

import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';

import type {Account} from '@sotto/lib/api/types';
import {accountKey} from '@sotto/lib/queries/account';
import {createQueryClient} from '@sotto/lib/queries/queryClient';
import {usePhoneServices} from '@sotto/lib/services/context';
import {createPersistOptions} from '@sotto/lib/storage/queryPersistence';
import {useToast} from '@sotto/lib/toasts/context';

interface SessionQueryProviderProps {
  token: string | null;
  initialAccount?: Account;
  children: ReactNode;
}

/** Gives one session its own query cache, so that one account's data never shows under another. */
export function SessionQueryProvider({
  token,
  initialAccount,
  children,
}: SessionQueryProviderProps): ReactNode {
  const services = usePhoneServices();
  const showToast = useToast();
  const [persistOptions] = useState(() =>
    createPersistOptions(services, token),
  );
  const [queryClient] = useState(() => {
    const client = createQueryClient(showToast, services.crashReporter);
    client.setQueryData(accountKey, initialAccount);
    return client;
  });

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
