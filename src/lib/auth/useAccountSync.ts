import {useTranslation} from 'react-i18next';

import {useLiveEvent} from '@sotto/lib/api/useLiveEvent';
import {accountKey} from '@sotto/lib/queries/account';
import {blocksKey} from '@sotto/lib/queries/blocks';
import {useInvalidateQueries} from '@sotto/lib/queries/useInvalidateQueries';
import {useToast} from '@sotto/lib/toasts/context';

import {useSession} from './SessionProvider';
import {useSessionEnd} from './useSessionEnd';

/** Subscribes to changes to the account on the server, including the end of its session. */
export function useAccountSync(): void {
  const {t} = useTranslation();
  const showToast = useToast();
  const {endSession} = useSession();

  useLiveEvent('account:changed', useInvalidateQueries(accountKey));
  useLiveEvent('account:changed', useInvalidateQueries(blocksKey));
  // A reply from another phone can extend the streak.
  useLiveEvent('messages:changed', useInvalidateQueries(accountKey));

  useSessionEnd(reason => {
    endSession();
    if (reason === 'account_deleted') {
      showToast(t('session.accountDeleted'), 'info');
    } else if (reason !== 'signed_out') {
      showToast(t('session.ended'), 'info');
    }
  });
}
