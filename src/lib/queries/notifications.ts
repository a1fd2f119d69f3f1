import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {usePhoneServices} from '@sotto/lib/services/context';

import {useAccount, useCacheAccount} from './account';
import {useExclusiveMutation} from './useExclusiveMutation';

type NotificationStatus = 'on' | 'off' | 'denied' | 'undetermined';

const INSTANT_STORE_KEY = 'instantNotificationsOn';
const permissionKey = ['notificationPermission'];
const instantKey = ['instantNotifications'];

/** Combines the account's setting with the system permission. Undefined until the permission is read. */
export function useNotificationStatus(): NotificationStatus | undefined {
  const {notifier} = usePhoneServices();
  const {notifyOn} = useAccount();
  // Refetching on focus picks up a change made in system settings.
  const {data: permission} = useQuery({
    queryKey: permissionKey,
    queryFn: () => notifier.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  if (!notifyOn && permission !== 'denied') {
    return 'off';
  }
  return permission === 'granted' ? 'on' : permission;
}

/** Turning notifications on requests the system permission first, and stops if it is denied. */
export function useSetNotificationsOn(): UseMutationResult<
  void,
  Error,
  boolean
> {
  const {api, notifier} = usePhoneServices();
  const queryClient = useQueryClient();
  const account = useAccount();
  const cacheAccount = useCacheAccount();

  async function requestPermission(): Promise<boolean> {
    const permission = await notifier.requestPermission();
    await queryClient.invalidateQueries({queryKey: permissionKey});
    return permission === 'granted';
  }

  return useExclusiveMutation({
    async mutationFn(notifyOn) {
      const isAllowed = !notifyOn || (await requestPermission());
      if (isAllowed && notifyOn !== account.notifyOn) {
        await cacheAccount(await api.patch('/account', {body: {notifyOn}}));
      }
    },
  });
}

/** Whether this phone runs the foreground service. The query cache shares the value between screens. */
export function useInstantNotifications(): [boolean, (isOn: boolean) => void] {
  const {deviceStore} = usePhoneServices();
  const queryClient = useQueryClient();
  const readIsOn = (): boolean =>
    deviceStore.getItem(INSTANT_STORE_KEY) !== 'false';
  const {data} = useQuery({
    queryKey: instantKey,
    queryFn: readIsOn,
    initialData: readIsOn,
    staleTime: 'static',
  });

  function saveIsOn(isOn: boolean): void {
    deviceStore.setItem(INSTANT_STORE_KEY, String(isOn));
    queryClient.setQueryData(instantKey, isOn);
  }

  return [data, saveIsOn];
}

export function useSendTestNotification(): UseMutationResult<
  void,
  Error,
  void
> {
  const {pushGateway} = usePhoneServices();
  const account = useAccount();
  return useExclusiveMutation({
    mutationFn: () => pushGateway.notifyNewMessage(account.id),
  });
}
