import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import type {Schemas} from '@sotto/lib/api/types';
import {useServices} from '@sotto/lib/services/context';
import {deleteReplyDraft} from '@sotto/lib/storage/replyDrafts';

import {removeListedMessages} from './messageCache';

export type ReportReason = Schemas['ReportReason'];

export const REPORT_REASONS: ReportReason[] = [
  'threat',
  'harassment',
  'targeting',
  'spam',
  'other',
];

export function useReportMessage(
  messageId: string,
): UseMutationResult<void, Error, ReportReason> {
  const {api, accountStore} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: reason =>
      api.post('/messages/{id}/report', {
        path: {id: messageId},
        body: {reason},
      }),
    onSuccess() {
      removeListedMessages(queryClient, [messageId]);
      deleteReplyDraft(accountStore, messageId);
    },
  });
}
