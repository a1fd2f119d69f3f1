import {useState} from 'react';

import type {Message} from '@sotto/lib/api/types';

/** Counts the messages above the one that was newest when the list first had rows. */
export function useNewMessageCount(messages: Message[] = []): number {
  const newestId = messages[0]?.id;
  const [initialNewestId, setInitialNewestId] = useState(newestId);

  if (initialNewestId === undefined && newestId !== undefined) {
    setInitialNewestId(newestId);
  }
  return Math.max(
    messages.findIndex(message => message.id === initialNewestId),
    0,
  );
}
