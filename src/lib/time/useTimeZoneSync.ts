import {useMutation} from '@tanstack/react-query';

import {useAccount, useCacheAccount} from '@sotto/lib/queries/account';
import {useServices} from '@sotto/lib/services/context';
import {useForegroundEffect} from '@sotto/lib/useForegroundEffect';

/** Reports the phone's time zone, in which the server counts streak days. */
export function useTimeZoneSync(): void {
  const {api} = useServices();
  const account = useAccount();
  const reportTimeZone = useMutation({
    mutationFn: (timeZone: string) => api.patch('/account', {body: {timeZone}}),
    onSuccess: useCacheAccount(),
    meta: {isErrorToastDisabled: true},
  });

  // Reacting to `account.timeZone` would make two phones in different zones overwrite each other forever.
  useForegroundEffect(() => {
    const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
    if (timeZone !== account.timeZone) {
      reportTimeZone.mutate(timeZone);
    }
  });
}
