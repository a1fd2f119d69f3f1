import {type UseMutationResult} from '@tanstack/react-query';

import type {Schemas} from '@sotto/lib/api/types';
import {useServices} from '@sotto/lib/services/context';

import {useInvalidateBlocks} from './blocks';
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

interface ReportOptions {
  reason: ReportReason;
  shouldBlock: boolean;
}

/** One mutation sends both requests, so the report is filed even when the caller unmounts between them. */
export function useReportMessage(
  messageId: string,
): UseMutationResult<void, Error, ReportOptions> {
  const {api} = useServices();
  const evictMessages = useEvictMessages();
  const invalidateBlocks = useInvalidateBlocks();
  return useExclusiveMutation({
    async mutationFn({reason, shouldBlock}) {
      const path = {id: messageId};
      // The block goes first: if it fails, the message is still visible for a retry.
      if (shouldBlock) {
        await api.post('/messages/{id}/block', {path});
        invalidateBlocks();
      }
      await api.post('/messages/{id}/report', {path, body: {reason}});
    },
    onSuccess: () => evictMessages([messageId]),
  });
}
