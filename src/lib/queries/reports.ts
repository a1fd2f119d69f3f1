import {type UseMutationResult} from '@tanstack/react-query';

import type {Schemas} from '@sotto/lib/api/types';
import {useServices} from '@sotto/lib/services/context';

import {useEvictMessages} from './messages';
import {useExclusiveMutation} from './useExclusiveMutation';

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
  const {api} = useServices();
  const evictMessages = useEvictMessages();
  return useExclusiveMutation({
    mutationFn: reason =>
      api.post('/messages/{id}/report', {
        path: {id: messageId},
        body: {reason},
      }),
    onSuccess: () => evictMessages([messageId]),
  });
}
