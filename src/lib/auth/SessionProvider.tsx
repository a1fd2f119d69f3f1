import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';

import type {Account, Schemas} from '@sotto/lib/api/types';
import {usePhoneServices} from '@sotto/lib/services/context';
import {useRequiredContext} from '@sotto/lib/useRequiredContext';

import {SessionQueryProvider} from './SessionQueryProvider';

interface Session {
  isSignedIn: boolean;
  startSession: (authentication: Schemas['Authentication']) => Promise<void>;
  /** Removes the token and the account's data from this phone, which returns to Welcome. */
  endSession: () => Promise<void>;
}

interface SessionState {
  token: string | null;
  account?: Account;
}

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({children}: PropsWithChildren): ReactNode {
  const {tokenStore, accountStore, fileStore} = usePhoneServices();
  const [{token, account}, setState] = useState<SessionState>({
    token: tokenStore.getToken(),
  });

  const session = useMemo<Session>(
    () => ({
      isSignedIn: token !== null,
      async startSession(authentication) {
        accountStore.clear();
        await tokenStore.setToken(authentication.token);
        setState(authentication);
      },
      async endSession() {
        setState({token: null});
        accountStore.clear();
        await Promise.all([tokenStore.clearToken(), fileStore.deleteFiles()]);
      },
    }),
    [token, tokenStore, accountStore, fileStore],
  );

  return (
    <SessionContext value={session}>
      <SessionQueryProvider key={token} token={token} initialAccount={account}>
        {children}
      </SessionQueryProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
