import {useEffect, useEffectEvent} from 'react';

import {useQueryClient} from '@tanstack/react-query';
import {isPast} from 'date-fns/isPast';

import {useLiveEvent} from '@sotto/lib/api/useLiveEvent';
import {useSessionEnd} from '@sotto/lib/auth/useSessionEnd';
import {useInvalidateQueries} from '@sotto/lib/queries/useInvalidateQueries';
import {useLiveInbox} from '@sotto/lib/queries/useLiveInbox';

import {profileKey} from './queries';
import type {PairingEndReason} from './useViewerSession';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

/** Subscribes to new messages and changes made on the phone, until the session ends. */
export function useSessionSync(
  expiresAt: string,
  onEnd: (reason: PairingEndReason) => void,
): void {
  const queryClient = useQueryClient();
  const checkExpiry = useEffectEvent(() => {
    if (isPast(expiresAt)) {
      onEnd('expired');
    }
  });

  useLiveInbox();
  // A reply also changes the streak, so this includes the profile.
  useLiveEvent('messages:changed', () => queryClient.invalidateQueries());
  useLiveEvent('account:changed', useInvalidateQueries(profileKey));
  useSessionEnd(reason =>
    onEnd(reason ?? (isPast(expiresAt) ? 'expired' : 'unknown')),
  );

  // One long timeout would fire late, because timers stop while the computer sleeps.
  useEffect(() => {
    const timer = setInterval(() => checkExpiry(), EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
