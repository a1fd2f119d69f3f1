import type {ReactNode} from 'react';

import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {useTranslation} from 'react-i18next';

import {PAIRING_CODE_LIFETIME_SECONDS} from '@sotto/lib/pairing/code';
import type {PairingCode} from '@sotto/lib/queries/pairing';
import {useNow} from '@sotto/lib/time/useNow';

import {ActiveCode} from './ActiveCode';
import {NewCodeNotice} from './NewCodeNotice';
import {useIsCodeRedeemed} from './useIsCodeRedeemed';

interface IssuedCodeProps {
  pairingCode: PairingCode;
  /** The countdown starts from this timestamp, since the phone's clock can differ from the server's. */
  requestedAt: number;
  onRequestCode: () => void;
}

export function IssuedCode({
  pairingCode,
  requestedAt,
  onRequestCode,
}: IssuedCodeProps): ReactNode {
  const {t} = useTranslation();
  const now = useNow(1000);
  const isRedeemed = useIsCodeRedeemed(pairingCode);
  const remainingSeconds =
    PAIRING_CODE_LIFETIME_SECONDS - differenceInSeconds(now, requestedAt);

  if (!isRedeemed && remainingSeconds > 0) {
    return (
      <ActiveCode code={pairingCode.code} remainingSeconds={remainingSeconds} />
    );
  }

  const status = isRedeemed ? 'used' : 'expired';
  return (
    <NewCodeNotice
      icon={isRedeemed ? 'check-circle' : 'timer-sand-complete'}
      iconColor={isRedeemed ? 'accentText' : 'warning'}
      title={t(`pairing.${status}.title`)}
      description={t(`pairing.${status}.description`)}
      onRequestCode={onRequestCode}
    />
  );
}
