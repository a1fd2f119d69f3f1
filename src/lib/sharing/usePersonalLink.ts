import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useAccount} from '@sotto/lib/queries/account';
import {usePhoneServices} from '@sotto/lib/services/context';

interface PersonalLink {
  handle: string;
  link: string;
  headline: string;
  shareLink: () => void;
}

/** Returns the owner's link, on a screen that comes after Claim handle. */
export function usePersonalLink(): PersonalLink {
  const {t} = useTranslation();
  const {shareSheet} = usePhoneServices();
  const {handle, link, sendPageHeadline} = useAccount();
  if (handle === null || link === null) {
    throw new Error('usePersonalLink was called while account.handle was null');
  }
  const {mutate: shareLink} = useMutation({
    mutationFn: () => shareSheet.shareLink(link),
  });

  return {
    handle,
    link,
    headline: sendPageHeadline ?? t('share.defaultHeadline'),
    shareLink,
  };
}
