import {useMemo} from 'react';

import {hasStatus} from '@sotto/lib/api/ApiError';
import {useMessageQuery} from '@sotto/lib/queries/messages';

import type {StickerSource} from './stickerSource';

/** With neither, the sticker shows the link. */
export interface StudioParameters {
  messageId?: string;
  prompt?: string;
}

interface StickerSourceResult {
  /** Undefined while the message is loading, failed to load or is gone. */
  source: StickerSource | undefined;
  error: Error | null;
  refetch: () => void;
}

/** `source` keeps its identity for as long as `parameters` and the message's texts do. */
export function useStickerSource(
  parameters: StudioParameters | undefined,
): StickerSourceResult {
  const {
    data: message,
    error,
    refetch,
  } = useMessageQuery(parameters?.messageId);
  const text = hasStatus(error, 404) ? undefined : message?.text;
  const replyText = message?.reply?.text ?? null;

  const source = useMemo((): StickerSource | undefined => {
    if (parameters?.messageId) {
      return text ? {kind: 'message', text, replyText} : undefined;
    }
    return parameters?.prompt
      ? {kind: 'prompt', text: parameters.prompt}
      : {kind: 'link'};
  }, [parameters, text, replyText]);

  return {source, error, refetch};
}
