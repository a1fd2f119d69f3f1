import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useThrottledCallback} from 'use-debounce';

import {useLiveEvent} from '@sotto/lib/api/useLiveEvent';
import {useServices} from '@sotto/lib/services/context';

import {
  mergeNewestPage,
  type MessageFilter,
  messageKeys,
  type MessagePages,
  restartMessageFetches,
} from './messageCache';
import {fetchMessagePage} from './messages';

/** A popular link can deliver many messages a second. */
const REFRESH_INTERVAL_MS = 1000;

/** Refreshes each list's newest page and the open message when messages change, and all queries after a reconnection. */
export function useLiveInbox(): void {
  const {api} = useServices();
  const queryClient = useQueryClient();

  async function loadNewestPage(filter: MessageFilter): Promise<void> {
    const newestPage = await fetchMessagePage(api, {filter}, null);
    queryClient.setQueryData<MessagePages>(messageKeys.list({filter}), list =>
      mergeNewestPage(list, newestPage),
    );
  }

  const {mutate: refreshLists} = useMutation({
    mutationFn: () =>
      Promise.all([loadNewestPage('all'), loadNewestPage('unanswered')]),
    onSuccess() {
      restartMessageFetches(queryClient);
      queryClient.invalidateQueries({queryKey: messageKeys.counts});
      queryClient.invalidateQueries({queryKey: messageKeys.details});
    },
    // Mutations in one scope run in order, so an older page never replaces a newer one.
    scope: {id: 'refreshLists'},
    meta: {isErrorToastDisabled: true},
  });
  const scheduleRefresh = useThrottledCallback(
    () => refreshLists(),
    REFRESH_INTERVAL_MS,
  );

  useLiveEvent('message:created', scheduleRefresh);
  useLiveEvent('messages:changed', scheduleRefresh);
  useLiveEvent('connect', () => queryClient.invalidateQueries());
}
