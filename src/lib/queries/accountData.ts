import {type UseMutationResult} from '@tanstack/react-query';
import {format} from 'date-fns/format';
import {useTranslation} from 'react-i18next';

import {useSession} from '@sotto/lib/auth/SessionProvider';
import {usePhoneServices} from '@sotto/lib/services/context';
import {useToast} from '@sotto/lib/toasts/context';

import {useExclusiveMutation} from './useExclusiveMutation';

export function useExportAccount(): UseMutationResult<void, Error, void> {
  const {api, fileStore, shareSheet} = usePhoneServices();
  return useExclusiveMutation({
    async mutationFn() {
      // The receiving app can read a file after the share sheet closes, so cleanup comes first.
      await fileStore.deleteFiles();
      const uri = await fileStore.downloadFile({
        url: `${api.baseUrl}/account/export`,
        headers: api.getAuthorizationHeaders(),
        fileName: `sotto-export-${format(new Date(), 'yyyy-MM-dd')}.json`,
      });
      await shareSheet.shareFile({uri, mimeType: 'application/json'});
    },
    meta: {isErrorToastDisabled: true},
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const {t} = useTranslation();
  const {api} = usePhoneServices();
  const {endSession} = useSession();
  const showToast = useToast();
  return useExclusiveMutation({
    mutationFn: () => api.delete('/account'),
    async onSuccess() {
      await endSession();
      showToast(t('session.accountDeleted'), 'info');
    },
  });
}
