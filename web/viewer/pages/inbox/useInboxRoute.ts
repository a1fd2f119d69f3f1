import {useCallback} from 'react';

import {useLocation, useSearchParams} from 'wouter';

import {buildInboxUrl} from '../../routes';

const LIST_NAMES = ['all', 'unanswered', 'search'] as const;

type ListName = (typeof LIST_NAMES)[number];

interface InboxRoute {
  listName: ListName;
  messageId: string | null;
  /** Also closes the open message. */
  openList: (listName: ListName) => void;
  openMessage: (messageId: string) => void;
}

/** Keeps the visible list and the open message in the URL, for Back and reload. */
export function useInboxRoute(): InboxRoute {
  const [, navigate] = useLocation();
  const [searchParams] = useSearchParams();
  const listName =
    LIST_NAMES.find(name => name === searchParams.get('list')) ?? 'all';

  return {
    listName,
    messageId: searchParams.get('messageId') || null,
    openList: list => navigate(buildInboxUrl({list})),
    openMessage: useCallback(
      messageId => navigate(buildInboxUrl({list: listName, messageId})),
      [navigate, listName],
    ),
  };
}
