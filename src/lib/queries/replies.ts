import {type UseMutationResult, useQueryClient} from '@tanstack/react-query';

import type {Message} from '@sotto/lib/api/types';
import {useServices} from '@sotto/lib/services/context';
import {deleteReplyDraft} from '@sotto/lib/storage/replyDrafts';

import {accountKey} from './account';
import {cacheMessage, messageKeys, removeListedMessages} from './messageCache';
import {useExclusiveMutation} from './useExclusiveMutation';

const unansweredListKey = messageKeys.list({filter: 'unanswered'});

interface SaveReplyCallbacks {
  onSaved: () => void;
  onFailed: () => void;
}

/** The callbacks also run when the caller has unmounted by then. */
export function useSaveReply(
  {id}: Message,
  {onSaved, onFailed}: SaveReplyCallbacks,
): UseMutationResult<Message, Error, string> {
  const {api} = useServices();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: text =>
      api.post('/messages/{id}/reply', {path: {id}, body: {text}}),
    async onSuccess(repliedMessage) {
      await cacheMessage(queryClient, repliedMessage);
      onSaved();
      removeListedMessages(queryClient, [id], unansweredListKey);
      // A reply can extend the streak.
      queryClient.invalidateQueries({queryKey: accountKey});
    },
    onError: onFailed,
    meta: {isErrorToastDisabled: true},
  });
}

export function useDeleteReply(
  message: Message,
): UseMutationResult<void, Error, void> {
  const {api, accountStore} = useServices();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: () =>
      api.delete('/messages/{id}/reply', {path: {id: message.id}}),
    async onSuccess() {
      deleteReplyDraft(accountStore, message.id);
      await cacheMessage(queryClient, {...message, reply: null});
      queryClient.invalidateQueries({queryKey: unansweredListKey});
    },
  });
}
