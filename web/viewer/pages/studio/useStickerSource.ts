import {useMemo} from 'react';

import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useSearchParams} from 'wouter';

import {hasStatus} from '@sotto/lib/api/ApiError';
import {findListedMessage} from '@sotto/lib/queries/messageCache';
import {getMessageQueryOptions} from '@sotto/lib/queries/messages';
import {useServices} from '@sotto/lib/services/context';
import type {StickerSource} from '@sotto/lib/stickers/stickerSource';

interface StickerSourceResult {
  /** Null while the message is loading, failed to load or is gone. */
  source: StickerSource | null;
  error: Error | null;
  refetch: () => void;
}

/** Resolves the parameters of `buildStudioUrl`. */
export function useStickerSource(): StickerSourceResult {
  const {api} = useServices();
  const queryClient = useQueryClient();
  const [searchParams] = useSearchParams();
  const messageId = searchParams.get('messageId') ?? '';
  const prompt = searchParams.get('prompt');
  const {
    data: message,
    error,
    refetch,
  } = useQuery({
    ...getMessageQueryOptions(api, messageId),
    placeholderData: () => findListedMessage(queryClient, messageId),
    enabled: messageId !== '',
  });
  const text = hasStatus(error, 404) ? undefined : message?.text;
  const replyText = message?.reply?.text ?? null;

  const source = useMemo((): StickerSource | null => {
    if (messageId) {
      return text ? {kind: 'message', text, replyText} : null;
    }
    return prompt ? {kind: 'prompt', text: prompt} : {kind: 'link'};
  }, [messageId, text, replyText, prompt]);

  return {source, error, refetch};
}
