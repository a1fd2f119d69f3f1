import {useState} from 'react';

import {isAfter} from 'date-fns/isAfter';
import {subSeconds} from 'date-fns/subSeconds';

import {PAIRING_CODE_LIFETIME_SECONDS} from '@sotto/lib/pairing/code';
import {
  type PairingCode,
  useWebSessionsQuery,
} from '@sotto/lib/queries/pairing';

/** True once a session is newer than the code. It stays true if that session is revoked. */
export function useIsCodeRedeemed({expiresAt}: PairingCode): boolean {
  const {data: sessions} = useWebSessionsQuery();
  const [isRedeemed, setIsRedeemed] = useState(false);
  const issuedAt = subSeconds(expiresAt, PAIRING_CODE_LIFETIME_SECONDS);

  if (
    !isRedeemed &&
    sessions?.some(({createdAt}) => isAfter(createdAt, issuedAt))
  ) {
    setIsRedeemed(true);
  }
  return isRedeemed;
}
