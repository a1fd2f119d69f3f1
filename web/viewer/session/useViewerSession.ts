import {useState} from 'react';

import {useLocation} from 'wouter';

import {useServices} from '@sotto/lib/services/context';
import type {SessionEndReason} from '@sotto/lib/services/network';
import {useStoredState} from '@sotto/lib/storage/useStoredState';

import {TAB_PATHS} from '../routes';
import type {WebAuthentication} from './queries';

export type PairingEndReason = SessionEndReason | 'unknown';

interface ViewerSession {
  /** Null while this browser is not paired. */
  expiresAt: string | null;
  endReason: PairingEndReason | null;
  startSession: (authentication: WebAuthentication) => Promise<void>;
  endSession: (reason: PairingEndReason) => void;
}

export function useViewerSession(): ViewerSession {
  const {tokenStore, accountStore} = useServices();
  const [, navigate] = useLocation();
  const [expiresAt, setExpiresAt] = useStoredState<string | null>(
    accountStore,
    'sessionExpiresAt',
    null,
  );
  const [endReason, setEndReason] = useState<PairingEndReason | null>(null);

  return {
    expiresAt,
    endReason,
    async startSession(authentication) {
      await tokenStore.setToken(authentication.token);
      setExpiresAt(authentication.expiresAt);
    },
    endSession(reason) {
      setEndReason(reason);
      setExpiresAt(null);
      tokenStore.clearToken();
      accountStore.clear();
      navigate(TAB_PATHS.Inbox, {replace: true});
    },
  };
}
