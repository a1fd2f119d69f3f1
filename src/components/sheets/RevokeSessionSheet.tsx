import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {formatSessionName} from '@sotto/lib/pairing/format';
import {useRevokeWebSession, type WebSession} from '@sotto/lib/queries/pairing';
import {useToast} from '@sotto/lib/toasts/context';

import {ConfirmationSheet} from './ConfirmationSheet';

interface RevokeSessionSheetProps {
  session: WebSession;
  isOpen: boolean;
  onClose: () => void;
}

export function RevokeSessionSheet({
  session,
  isOpen,
  onClose,
}: RevokeSessionSheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const {mutate: revokeSession, isPending} = useRevokeWebSession();

  function handleRevoked(): void {
    showToast(t('pairing.revoke.done'));
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('pairing.revoke.title')}
      description={t('pairing.revoke.description', {
        name: formatSessionName(session),
      })}
      confirmLabel={t('pairing.revoke.confirm')}
      onConfirm={() => revokeSession(session.id, {onSuccess: handleRevoked})}
      isLoading={isPending}
    />
  );
}
