import {type Ref, useLayoutEffect, useRef} from 'react';

import type {FlashListProps, FlashListRef} from '@shopify/flash-list';

import type {Message} from '@sotto/lib/api/types';

const TOP_THRESHOLD = 80;
const SCROLL_ANCHOR_OPTIONS = {autoscrollToTopThreshold: TOP_THRESHOLD};

type AutoScrollProps = Pick<
  FlashListProps<Message>,
  'onScroll' | 'maintainVisibleContentPosition'
> & {ref: Ref<FlashListRef<Message>>};

/** Near the top, the list scrolls to each new message. Further down it keeps its scroll position. */
export function useAutoScroll(newestId: string | undefined): AutoScrollProps {
  const listRef = useRef<FlashListRef<Message>>(null);
  const isNearTopRef = useRef(true);

  // `autoscrollToTopThreshold` has no effect in a browser.
  useLayoutEffect(() => {
    if (isNearTopRef.current) {
      listRef.current?.scrollToIndex({index: 0, viewPosition: 1});
    }
  }, [newestId]);

  return {
    ref: listRef,
    maintainVisibleContentPosition: SCROLL_ANCHOR_OPTIONS,
    onScroll({nativeEvent}) {
      isNearTopRef.current = nativeEvent.contentOffset.y < TOP_THRESHOLD;
    },
  };
}
