import {useDebounce} from 'use-debounce';

import type {Message} from '@sotto/lib/api/types';
import {durationsMs} from '@sotto/lib/themes';

/** Counts the messages that were just added at the top, until their animation has finished. */
export function useNewMessageCount(messages: Message[] = []): number {
  const [previousNewestId] = useDebounce(messages[0]?.id, durationsMs.medium);

  return Math.max(
    messages.findIndex(message => message.id === previousNewestId),
    0,
  );
}
